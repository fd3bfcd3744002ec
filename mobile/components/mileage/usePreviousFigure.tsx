import type { MileageComparison } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MissingPhoto, PhotoViewer } from "@/components/photos";
import { Button, layout, Sheet, Text, type Figure } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePreviousInspection } from "@/hooks/usePreviousInspection";
import { mileageWording } from "@/locales/mileageWording";
import { dayAndTimeText, dayText, joined, stepName } from "@/locales/wording";
import { dashboardOf, OdometerDigits } from "./OdometerDigits";

const WHY_MISSING = {
  none: "notTaken",
  loading: undefined,
  deleted: "deleted",
  notOnPhone: "offline",
} as const;

/** The previous mileage with its digits. A tap opens its dashboard photo in the returned sheet. */
export function usePreviousFigure(comparison: MileageComparison, readingId: string | null) {
  const { t } = useTranslation();
  const { inspection, missing } = usePreviousInspection(readingId);
  const [isOpen, setIsOpen] = useState(false);
  const { value, note } = mileageWording(comparison, dayAndTimeText).previous;
  const photo = inspection && dashboardOf(inspection);
  const source = inspection?.mileageSource;
  const close = () => setIsOpen(false);

  const figure: Omit<Figure, "label"> = {
    value,
    note: comparison.previous?.at ? dayText(comparison.previous.at) : undefined,
    picture: inspection && (
      <OdometerDigits proof={inspection} label={t("mileage.previousDigits")} />
    ),
    onPress: readingId ? () => setIsOpen(true) : undefined,
  };

  const sheet = isOpen && (
    <Sheet title={`${t("mileage.previous")} ${value}`} onClose={close}>
      <Text color="quiet">
        {joined(note, inspection?.inspectorName, source && t(`mileage.source.${source}`))}
      </Text>
      <View style={styles.photo}>
        {photo ? (
          <PhotoViewer
            inspection={inspection}
            photo={photo}
            label={stepName("dashboard")}
            style={layout.fill}
          />
        ) : (
          <MissingPhoto reason={WHY_MISSING[missing ?? "none"]} />
        )}
      </View>
      <Button variant="soft" label={t("action.done")} onPress={close} />
    </Sheet>
  );

  return { figure, sheet };
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, overflow: "hidden", borderRadius: RADIUS.control },
});
