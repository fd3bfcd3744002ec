import { previousReadingSchema } from "@onceover/core";
import type { Stores } from "@/stores";
import { listItemsOnPhone, type InspectionListItem } from "./listItems";

function countsFrom(row: InspectionListItem, reading: InspectionListItem): boolean {
  const { previousReadingId, previousMileage, previousMileageAt } = row.revised ?? row;
  if (previousReadingId) return previousReadingId === reading.id;
  return (
    row.mva === reading.mva &&
    previousMileage === reading.mileage &&
    previousMileageAt === reading.completedAt
  );
}

/**
 * Counts the distances that start at a deleted or voided reading from the reading before it.
 * The server does the same, but the signal may go before the phone has fetched them again.
 */
export async function reviseDistancesFrom(stores: Stores, withdrawn: InspectionListItem) {
  const before = previousReadingSchema.parse(withdrawn.revised ?? withdrawn);
  for (const row of listItemsOnPhone(stores).filter((each) => countsFrom(each, withdrawn))) {
    const revised = before.previousMileage === row.previousMileage ? null : before;
    await stores.unsent.update(row.id, () => ({ revised }));
    await stores.cached.update(row.id, ({ inspection }) => ({
      inspection: { ...inspection, revised },
    }));
  }
}
