import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Inline, layout, Text, Touchable, type IconName } from "@/components/ui";
import { CAMERA_COLORS, RADIUS } from "@/constants/theme";
import type { ShownPin } from "./Pin";
import { PlacedPin } from "./PlacedPin";
import { ZoomablePhoto, type ZoomablePhotoProps } from "./ZoomablePhoto";

interface PhotoViewerProps extends Omit<ZoomablePhotoProps, "controls" | "children"> {
  pins?: ShownPin[];
  /** Shown in a corner, such as "Check-out · Mar 5". */
  caption?: string;
  onSelect?: (pinId: string) => void;
}

/** A zoomable photo with its pins, which can be hidden unless one is being edited. */
export function PhotoViewer({ pins = [], caption, onSelect, style, ...props }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [isHiding, setIsHiding] = useState(false);
  const canHide = pins.length > 0 && !props.marking?.selected;
  if (isHiding && !canHide) setIsHiding(false);
  const toggleLabel = t(isHiding ? "photos.showPins" : "photos.hidePins");

  return (
    <View style={[styles.viewer, style]}>
      <ZoomablePhoto
        {...props}
        style={layout.fill}
        controls={
          canHide && (
            <Touchable
              label={toggleLabel}
              onPress={() => setIsHiding(!isHiding)}
              style={styles.toggle}
            >
              <PhotoTag icon={isHiding ? "eye-outline" : "eye-off-outline"} text={toggleLabel} />
            </Touchable>
          )
        }
      >
        {(surface) =>
          !isHiding &&
          pins.map((pin) => <PlacedPin key={pin.id} pin={pin} onSelect={onSelect} {...surface} />)
        }
      </ZoomablePhoto>
      {caption !== undefined && <PhotoCaption text={caption} />}
    </View>
  );
}

export const PhotoCaption = ({ text }: { text: string }) => (
  <View style={[styles.caption, layout.untouchable]}>
    <PhotoTag text={text} />
  </View>
);

function PhotoTag({ icon, text }: { icon?: IconName; text: string }) {
  return (
    <Inline gap={5} style={styles.tag}>
      {icon && <Icon name={icon} color="onBrand" size={16} />}
      <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: "hidden" },
  caption: { position: "absolute", top: 8, left: 8 },
  // The stamp is in the other corner.
  toggle: { position: "absolute", bottom: 0, left: 0, padding: 8 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.plate,
  },
});
