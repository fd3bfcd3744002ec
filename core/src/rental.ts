import { compactCode } from "./mva";
import type { InspectionRecord } from "./schemas/inspections";

type Rental = Pick<InspectionRecord, "kind" | "agreement" | "previousInspection">;

export const followsCheckOut = ({ kind, previousInspection }: Omit<Rental, "agreement">): boolean =>
  kind === "checkin" && previousInspection?.kind === "checkout";

/** A check-in under another agreement than the check-out before it, as after a one-way trip. */
export function isAnotherRental(rental: Rental): boolean {
  const [own, checkOuts] = [rental.agreement, rental.previousInspection?.agreement];
  return (
    followsCheckOut(rental) && !!own && !!checkOuts && compactCode(own) !== compactCode(checkOuts)
  );
}
