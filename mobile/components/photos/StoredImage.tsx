import { Image, type ImageProps } from "expo-image";
import { useMemo, useState } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, layout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import type { Size } from "@/device/types";
import { useIsOnline } from "@/hooks/useSession";
import type { ImageAddress } from "@/services/photos/sources";

export interface StoredImageProps extends ImageAddress {
  /** Empty for a picture that only repeats the text beside it. */
  label: string;
  fit?: ImageProps["contentFit"];
  /** Decodes every pixel, where a phone would otherwise keep only as many as the view has. */
  isZoomable?: boolean;
  /** Given the picture's size, or null when it did not load. */
  onSettled?: (size: Size | null) => void;
  style?: StyleProp<ViewStyle>;
}

function useSource(uri: string | undefined, isRemote: boolean) {
  const { imageSources } = useServices();
  return useMemo(
    () => (uri ? { uri, headers: isRemote ? imageSources.headers() : undefined } : null),
    [uri, isRemote, imageSources],
  );
}

/** A picture from the phone or the server, or an icon while neither can give it. */
export function StoredImage({
  uri,
  isRemote,
  sharperUri,
  label,
  fit = "contain",
  isZoomable,
  onSettled,
  style,
}: StoredImageProps) {
  const isOnline = useIsOnline();
  const source = useSource(uri, isRemote);
  const sharper = useSource(isZoomable && isOnline ? sharperUri : undefined, true);
  const look = { contentFit: fit, allowDownscaling: !isZoomable, style: layout.overlay };
  // A picture that failed is tried again when the signal returns.
  const attempt = `${isOnline} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View style={[layout.centered, { overflow: "hidden" }, style]}>
      {failedAttempt === attempt ? (
        <Icon name="image-outline" color="quiet" size={28} />
      ) : (
        <Image
          source={source}
          accessible={label !== ""}
          accessibilityLabel={label}
          {...look}
          onLoad={({ source: { width, height } }) => onSettled?.({ width, height })}
          onError={() => {
            setFailedAttempt(attempt);
            onSettled?.(null);
          }}
        />
      )}
      {/* Transparent until it has loaded, so the phone's smaller copy shows meanwhile. */}
      {sharper && <Image source={sharper} accessible={false} accessibilityLabel="" {...look} />}
    </View>
  );
}
