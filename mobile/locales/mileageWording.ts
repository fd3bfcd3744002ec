import {
  formatMileage,
  fuelDifference,
  isAnotherRental,
  type FuelLevel,
  type InspectionRecord,
  type Instant,
  type KnownHistory,
  type MileageComparison,
  type OtherInspection,
} from "@onceover/core";
import { t } from ".";
import { NO_VALUE } from "./wording";

// The screens and the report say the same of a reading, each with its own way to write a time.
type FormatTime = (instant: Instant) => string;

export function mileageWording(comparison: MileageComparison, formatTime: FormatTime) {
  const { certainty, previous, current, difference, concern } = comparison;
  const when = previous?.at ? formatTime(previous.at) : undefined;
  return {
    previous: {
      value: previous?.text ?? NO_VALUE,
      /** "Check-out, Mar 5". */
      note: when && previous?.kind ? `${t(`kind.${previous.kind}`)}, ${when}` : when,
    },
    current: current ?? NO_VALUE,
    difference: {
      value: difference?.text ?? NO_VALUE,
      note:
        typeof difference?.days === "number"
          ? t("mileage.inDays", { count: difference.days })
          : undefined,
      tone: difference ? (concern ? ("warning" as const) : ("primary" as const)) : undefined,
    },
    /** A sentence that names the inspection and the agreement that the difference starts from. */
    origin:
      difference && previous?.kind && when
        ? t(`mileage.origin.${previous.kind}`, {
            when,
            agreement: previous.agreement,
            context: previous.agreement ? "agreement" : undefined,
          })
        : undefined,
    /** Why there is no previous reading, or how sure it is. */
    caveat: caveatOf(comparison, formatTime),
    /** The same in a few words, for a list row. */
    mark: certainty === "confirmed" ? undefined : markOf(comparison, formatTime),
  };
}

function caveatOf({ certainty, previous, syncedAt }: MileageComparison, formatTime: FormatTime) {
  if (certainty === "revised") return t(previous ? "mileage.revised" : "mileage.revisedToNone");
  if (certainty === "confirmed") return previous ? undefined : t("mileage.none");
  if (!previous) return t("mileage.unavailable");
  return syncedAt
    ? t("mileage.asOfLastSync", { time: formatTime(syncedAt) })
    : t("mileage.neverSynced");
}

function markOf({ certainty, syncedAt }: MileageComparison, formatTime: FormatTime) {
  if (certainty === "revised") return t("mileage.marks.revised");
  return syncedAt
    ? t("mileage.marks.asOfLastSync", { time: formatTime(syncedAt) })
    : t("mileage.marks.neverSynced");
}

function inspectedSinceText(
  { kind, mileage, completedAt }: OtherInspection,
  formatTime: FormatTime,
) {
  const when = {
    inspected: t(`mileage.inspected.${kind ?? "unknown"}`),
    time: formatTime(completedAt),
  };
  return mileage === null
    ? t("mileage.inspectedSince", when)
    : t("mileage.inspectedSinceAt", { ...when, mileage: formatMileage(mileage) });
}

/** Sentences on why the distance may not be one rental's. */
export function rentalNotes(
  inspection: KnownHistory & Pick<InspectionRecord, "kind" | "agreement">,
  formatTime: FormatTime,
): string[] {
  const { kind, previousInspection, laterInspection, previousMileageOffline } = inspection;
  const notes = [
    laterInspection && inspectedSinceText(laterInspection, formatTime),
    previousInspection?.kind === kind &&
      t(`mileage.twoInARow.${kind}.${previousMileageOffline ? "unconfirmed" : "confirmed"}`),
    isAnotherRental(inspection) &&
      t("mileage.anotherRental", { agreement: previousInspection?.agreement ?? "" }),
  ];
  return notes.flatMap((note) => note || []);
}

/** "F → 3/4" with "−1/4", or the level alone on a first visit. */
export function fuelWording(
  fuel: FuelLevel,
  { previousInspection }: Pick<KnownHistory, "previousInspection">,
) {
  const before = previousInspection?.fuel;
  return before
    ? { levels: `${before} → ${fuel}`, difference: fuelDifference(before, fuel) }
    : { levels: fuel, difference: null };
}
