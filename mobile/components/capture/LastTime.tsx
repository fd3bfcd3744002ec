import type { StepId } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { MissingPhoto, PhotoViewer, Pin, Thumbnail, useSheetPhotoStyle } from "@/components/photos";
import { Button, Row, Sheet, Text, Touchable } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { SchemeContext } from "@/contexts/ThemeContext";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { Draft } from "@/stores/draft";
import { useLastTime, type LastTime } from "./useLastTime";

interface LastTimePhotoProps {
  lastTime: LastTime;
  isZoomable?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The previous inspection's photo and pins, or why there is none to show. */
export function LastTimePhoto({ lastTime, isZoomable, style }: LastTimePhotoProps) {
  const { shown, label, whyMissing } = lastTime;
  if (!shown) {
    return (
      <View style={[styles.missing, style]}>
        <MissingPhoto reason={whyMissing} />
      </View>
    );
  }
  return isZoomable ? (
    <PhotoViewer key={shown.photo.id} {...shown} label={label} style={style} />
  ) : (
    <Thumbnail key={shown.photo.id} {...shown} style={style} />
  );
}

/** In the viewfinder's corner. A tap enlarges it. */
export function LastTimeButton({ draft, step }: { draft: Draft; step: StepId }) {
  const { t } = useTranslation();
  const lastTime = useLastTime(draft, step);
  const [isOpen, setIsOpen] = useState(false);
  const width = useIsNarrow() ? 64 : 84;
  if (!lastTime) return null;

  return (
    <>
      <Touchable label={t("capture.lastTime")} onPress={() => setIsOpen(true)} style={styles.plate}>
        <SchemeContext value="dark">
          <LastTimePhoto lastTime={lastTime} style={[styles.thumbnail, { width }]} />
        </SchemeContext>
        <Text variant="caption" color="onBrand" centered maxFontSizeMultiplier={1.1}>
          {t("capture.lastTime")}
        </Text>
      </Touchable>
      {isOpen && <LastTimeSheet lastTime={lastTime} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function LastTimeSheet({ lastTime, onClose }: { lastTime: LastTime; onClose: () => void }) {
  const { t } = useTranslation();
  const style = useSheetPhotoStyle(lastTime.shown?.photo);
  return (
    <Sheet title={lastTime.caption} onClose={onClose}>
      <LastTimePhoto lastTime={lastTime} isZoomable style={style} />
      {lastTime.shown?.pins.map(({ id, type, note }) => (
        <Row
          key={id}
          leading={<Pin type={type} />}
          title={t(`damage.${type}`)}
          detail={note ?? undefined}
        />
      ))}
      <Button variant="soft" label={t("action.done")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  missing: { overflow: "hidden" },
  plate: { gap: 1, padding: 4, borderRadius: RADIUS.control, backgroundColor: CAMERA_COLORS.plate },
  thumbnail: { aspectRatio: 4 / 3, borderRadius: RADIUS.tile },
});
