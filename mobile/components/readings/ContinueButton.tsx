import { formatMileage, ODOMETER_STEP } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OdometerDigits } from "@/components/mileage";
import { Button } from "@/components/ui";
import { odometerFrameOf, pictureOf } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** A first reading has no earlier one to be checked against, so the button names it under its digits. */
export function ContinueButton({ draft, onPress }: { draft: Draft; onPress: () => unknown }) {
  const { t } = useTranslation();
  const { mileage, mileageSource, odometer } = draft;
  const isFirst = draft.previousMileage === null;
  const dashboard = pictureOf(draft, ODOMETER_STEP);
  const isReading = !mileageSource && !odometer && dashboard && dashboard.problem !== "unreadable";
  const odometerFrame = odometerFrameOf(draft);

  // Finish would have to wait for the number anyway, and then ask for a second tap.
  if (isReading) return <Button isBusy label={t("readings.waiting")} onPress={onPress} />;
  if (!isFirst || mileage === null)
    return <Button label={t("action.continue")} onPress={onPress} />;
  return (
    <>
      {odometerFrame && (
        <OdometerDigits
          proof={{ ...draft, odometerFrame }}
          label={t("mileage.digits")}
          style={styles.digits}
        />
      )}
      <Button
        label={t("readings.confirm", { mileage: formatMileage(mileage) })}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  digits: { width: 220, height: 52, marginTop: 0, borderRadius: 12 },
});
