import { ODOMETER_STEP, type Frame, type InspectionRecord, type PhotoStep } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { FrameCrop } from "@/components/photos";
import type { Size } from "@/device/types";
import type { InspectionRef } from "@/services/paths";
import { Caveat } from "./Caveat";

/** A draft or a record, as far as its dashboard goes. */
export interface OdometerProof
  extends InspectionRef, Pick<InspectionRecord, "mileage" | "mileageSource"> {
  photos: ({ id: string; step: PhotoStep } & Partial<Size>)[];
  odometerFrame: Frame | null;
}

export function dashboardOf({ photos }: OdometerProof) {
  const { id, width, height } = photos.find(({ step }) => step === ODOMETER_STEP) ?? {};
  return id && width && height ? { id, width, height } : undefined;
}

interface OdometerDigitsProps {
  proof: OdometerProof;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The digits that a mileage was read from, or the word "Typed". */
export function OdometerDigits({ proof, label, style }: OdometerDigitsProps) {
  const { t } = useTranslation();
  const { mileage, mileageSource, odometerFrame: frame } = proof;
  const photo = dashboardOf(proof);
  if (mileage !== null && mileageSource === "manual")
    return <Caveat text={t("mileage.source.manual")} />;
  return (
    photo &&
    frame && (
      <FrameCrop
        inspection={proof}
        photo={photo}
        frame={frame}
        label={label}
        style={[styles.digits, style]}
      />
    )
  );
}

const styles = StyleSheet.create({
  digits: { alignSelf: "center", width: 84, height: 30, marginTop: 4, borderRadius: 8 },
});
