import { pinLayout } from "@onceover/core";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { ShownPin } from "./Pin";
import { Ring, squareAround } from "./Ring";
import type { PhotoSurface } from "./ZoomablePhoto";

// Keeps the number readable on a small photo.
const MIN_RADIUS = 18;

interface PlacedPinProps extends PhotoSurface {
  pin: ShownPin;
  /** For screen readers. Fingers are handled by the photo, which also sees a pinch. */
  onSelect?: (pinId: string) => void;
}

/** A pin on a zoomable photo. Its ring holds the same part of the car under any zoom. */
export function PlacedPin({ pin, shown, zoom, dragged, onSelect }: PlacedPinProps) {
  const { t } = useTranslation();
  const drawing = pinLayout(pin, shown, MIN_RADIUS);
  const { radius } = pinLayout(pin, shown).ring;
  const placed = useAnimatedStyle(() => {
    const { scale } = zoom.get();
    const moved = dragged.get();
    const { x, y } = moved?.id === pin.id ? moved : pin;
    // Drawn at its size on screen and shrunk against the zoom, so that its line stays sharp.
    return {
      ...squareAround(
        { x: x * shown.width, y: y * shown.height },
        Math.max(radius * scale, MIN_RADIUS),
      ),
      transform: [{ scale: 1 / scale }],
    };
  });
  const type = pin.type ? t(`damage.${pin.type}`) : t("marker.noType");

  return (
    <Animated.View
      accessible
      role={onSelect ? "button" : "img"}
      aria-label={
        pin.number
          ? t("photos.pin", { number: pin.number, type })
          : t("photos.earlierPin", { type })
      }
      accessibilityActions={onSelect && [{ name: "activate" }]}
      onAccessibilityAction={() => onSelect?.(pin.id)}
      style={[{ position: "absolute" }, placed]}
    >
      <Ring pin={pin} {...drawing} />
    </Animated.View>
  );
}
