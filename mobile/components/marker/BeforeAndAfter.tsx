import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LastTimePhoto, type LastTime } from "@/components/capture";
import { PhotoCaption } from "@/components/photos";
import { layout, Text, Touchable } from "@/components/ui";
import { CAMERA_COLORS, RADIUS, SIZE } from "@/constants/theme";
import type { Size } from "@/device/types";
import { fitInside } from "@/services/photos/sizes";

const GAP = 3;
const MIN_SHARE_OF_FULL_SIZE = 0.8;

/** The height of each of two photos, one above the other, or null if that leaves them too small. */
export function stackedHeight(photo: Size, room: Size): number | null {
  const alone = fitInside(photo, room).height;
  const stacked = Math.min(alone, (room.height - GAP) / 2);
  return stacked >= MIN_SHARE_OF_FULL_SIZE * alone ? stacked : null;
}

interface BeforeAndAfterProps {
  lastTime: LastTime | null;
  /** See `stackedHeight`. Without one, a tap flips between the two. */
  height: number | null;
  isFlipped: boolean;
  onFlip: (isFlipped: boolean) => void;
  /** Today's photo, which stays mounted and so keeps its zoom. */
  children: ReactNode;
}

/** Today's photo, with last time's above it or a tap away. */
export function BeforeAndAfter({
  lastTime,
  height,
  isFlipped,
  onFlip,
  children,
}: BeforeAndAfterProps) {
  const { t } = useTranslation();
  const isCovered = lastTime !== null && !height && isFlipped;
  return (
    <View style={styles.pair}>
      {lastTime && !height && (
        <View role="radiogroup" style={[layout.row, styles.flip]}>
          <FlipChoice label={lastTime.caption} isChosen={isFlipped} onPress={() => onFlip(true)} />
          <FlipChoice label={t("marker.now")} isChosen={!isFlipped} onPress={() => onFlip(false)} />
        </View>
      )}
      {lastTime && height && (
        <View style={{ height }}>
          <LastTimePhoto lastTime={lastTime} isZoomable style={layout.fill} />
          <PhotoCaption text={lastTime.caption} />
        </View>
      )}
      <View style={height ? { height } : layout.fill}>
        <View aria-hidden={isCovered} style={isCovered ? styles.covered : layout.fill}>
          {children}
        </View>
        {isCovered && <LastTimePhoto lastTime={lastTime} isZoomable style={layout.fill} />}
        {height && <PhotoCaption text={t("marker.now")} />}
      </View>
    </View>
  );
}

function FlipChoice({
  isChosen,
  ...props
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isChosen}
      isRepeatable
      style={[layout.centered, styles.choice, isChosen && styles.chosen]}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.2}
        style={{ color: isChosen ? CAMERA_COLORS.background : "white" }}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: { position: "absolute", inset: 0, justifyContent: "center", gap: GAP },
  flip: {
    alignSelf: "center",
    marginBottom: GAP,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.control,
  },
  choice: { minWidth: 120, height: SIZE.target, paddingHorizontal: 16, borderRadius: RADIUS.pill },
  chosen: { backgroundColor: "white" },
  covered: { display: "none" },
});
