import { compareMileage, type Instant } from "@onceover/core";
import { t } from "@/locales";
import { mileageWording } from "@/locales/mileageWording";
import { joined, whenText } from "@/locales/wording";
import type { InspectionListItem } from "@/services/history";

const unbrokenTime = (instant: Instant) => whenText(instant).replaceAll(" ", "\u00a0");

export type RowMileage = ReturnType<typeof rowMileage>;

/** What every list says of an inspection's mileage, and of the distance that led to it. */
export function rowMileage(row: InspectionListItem) {
  const comparison = compareMileage(row, row.completedAt);
  const { previous, difference, mark } = mileageWording(comparison, unbrokenTime);
  const { current, isVoid } = comparison;
  const shown = {
    isVoid,
    reading: current ?? t("history.noMileage"),
    distance: comparison.difference && {
      ...difference,
      // A bare 0 would read as one more digit of the mileage before it.
      value: comparison.difference.value === 0 ? "+0" : difference.value,
      from: t("mileage.from", { previous: previous.value }),
    },
    mark: isVoid ? t("history.voided") : current && mark,
  };
  const { reading, distance } = shown;
  return {
    ...shown,
    spoken: joined(reading, distance && `${distance.value} ${distance.from}`, shown.mark),
  };
}
