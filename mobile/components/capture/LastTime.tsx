import { numberPins, takenPhotos, type StepId } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotoSheet, Thumbnail } from "@/components/photos";
import { Text, Touchable } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";
import { useInspection } from "@/hooks/useInspections";
import { dayText, joined } from "@/locales/wording";

/** The same step's photo and pins from the car's previous inspection. */
export function LastTime({ inspectionId, step }: { inspectionId: string; step: StepId }) {
  const { t } = useTranslation();
  const { inspection } = useInspection(inspectionId);
  const [isOpen, setIsOpen] = useState(false);
  const photo = takenPhotos(inspection?.photos ?? []).find((each) => each.step === step);
  if (!inspection || !photo) return null;

  return (
    <>
      <Touchable label={t("capture.lastTime")} onPress={() => setIsOpen(true)} style={styles.plate}>
        <Thumbnail
          key={photo.id}
          inspection={inspection}
          photo={photo}
          pins={numberPins(inspection.damages)}
          style={styles.thumbnail}
        />
        <Text variant="caption" color="onBrand" centered maxFontSizeMultiplier={1.3}>
          {t("capture.lastTime")}
        </Text>
      </Touchable>
      {isOpen && (
        <PhotoSheet
          title={joined(t("capture.lastTime"), dayText(inspection.completedAt))}
          record={inspection}
          photo={photo}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plate: { gap: 2, padding: 4, borderRadius: RADIUS.control, backgroundColor: CAMERA_COLORS.plate },
  thumbnail: { width: 84, height: 63 },
});
