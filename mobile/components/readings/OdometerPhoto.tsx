import { ODOMETER_STEP, type Frame } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Prompt } from "@/components/camera";
import {
  EmptyTile,
  PhotoCaption,
  Thumbnail,
  ZoomablePhoto,
  zoomHolding,
  type Fit,
  type PhotoSurface,
} from "@/components/photos";
import { layout } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import type { Size } from "@/device/types";
import { stepName } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";
import { isStamped, odometerFrameOf, pictureOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

const DIGITS_SHARE_OF_WIDTH = 0.3;

/** The dashboard, opened on the digits that were read, so that a misreading shows at a glance. */
export function OdometerPhoto({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const stack = useStack();
  const picture = pictureOf(draft, ODOMETER_STEP);

  if (!picture) {
    return (
      <View style={styles.missing}>
        <EmptyTile
          tone="primary"
          label={t("readings.takePhoto")}
          onPress={() => stack.navigate("SinglePhoto", { draftId: draft.id, step: ODOMETER_STEP })}
        />
      </View>
    );
  }
  if (!isStamped(picture) || !draft.odometer) {
    return (
      <View style={[styles.photo, layout.centered]}>
        {isStamped(picture) && (
          <Thumbnail inspection={draft} photo={picture} style={layout.overlay} />
        )}
        <Prompt
          text={t(
            picture.problem === "unreadable" ? "quality.unreadableTitle" : "readings.reading",
          )}
        />
      </View>
    );
  }

  const frame =
    odometerFrameOf(draft) ?? draft.odometer.frame ?? draft.odometer.alternatives[0]?.frame;
  const digits = frame && asFractions(frame, picture);
  return (
    <View style={styles.photo}>
      <ZoomablePhoto
        key={JSON.stringify(frame)}
        inspection={draft}
        photo={picture}
        label={stepName(ODOMETER_STEP)}
        firstZoom={(fit) => zoomTo(digits, fit)}
        style={layout.fill}
      >
        {(surface) => digits && <DigitsFrame digits={digits} {...surface} />}
      </ZoomablePhoto>
      {odometerFrameOf(draft) && <PhotoCaption text={t("mileage.source.ocr")} />}
    </View>
  );
}

const asFractions = (frame: Frame, photo: Size): Frame => ({
  left: frame.left / photo.width,
  top: frame.top / photo.height,
  width: frame.width / photo.width,
  height: frame.height / photo.height,
});

function zoomTo(digits: Frame | null | undefined, fit: Fit) {
  const middle = { x: fit.box.width / 2, y: fit.box.height / 2 };
  const fillsWidth = fit.box.width / fit.shown.width;
  if (!digits) return zoomHolding({ x: 0.5, y: 0.5 }, middle, fillsWidth, fit);
  const center = { x: digits.left + digits.width / 2, y: digits.top + digits.height / 2 };
  return zoomHolding(
    center,
    middle,
    fillsWidth * Math.max(1, DIGITS_SHARE_OF_WIDTH / digits.width),
    fit,
  );
}

function DigitsFrame({ digits, shown, zoom }: { digits: Frame } & PhotoSurface) {
  const { t } = useTranslation();
  // Drawn at its size on screen and shrunk against the zoom, so that its line stays thin and sharp.
  const placed = useAnimatedStyle(() => {
    const { scale } = zoom.get();
    const width = digits.width * shown.width * scale + 18;
    const height = digits.height * shown.height * scale + 14;
    const left = (digits.left + digits.width / 2) * shown.width - width / 2;
    const top = (digits.top + digits.height / 2) * shown.height - height / 2;
    return { left, top, width, height, transform: [{ scale: 1 / scale }] };
  });
  return (
    <Animated.View role="img" aria-label={t("readings.digits")} style={[styles.frame, placed]} />
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 150,
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: CAMERA_COLORS.background,
  },
  missing: { height: 96 },
  frame: {
    position: "absolute",
    borderWidth: 3,
    borderColor: CAMERA_COLORS.found,
    borderRadius: 10,
  },
});
