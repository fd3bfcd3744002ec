import { middleCrops } from "./crops";
import { isSamePlace } from "./frames";
import { numbersIn, pickMileage, toPick } from "./pickMileage";
import { likelyRows, rereadRegion, rereadRow } from "./reread";
import { isLong } from "./sizes";
import type { Dashboard, FoundNumber, Frame, MileagePick } from "./types";
import { followsPrevious } from "./votes";

/**
 * Reads the whole photo, then enlarged crops of its likely rows, and gives a value only when those
 * looks agree. While it has nothing that passes for a mileage, it tries the middle of the photo.
 */
export async function readOdometer(
  photo: Dashboard,
  previousMileage: number | null,
): Promise<MileagePick> {
  const passesForMileage = ({ value }: FoundNumber) =>
    isLong(value) || followsPrevious(value, previousMileage);
  const rowsRead: Frame[] = [];
  const voted: FoundNumber[] = [];
  const seen: FoundNumber[] = [];
  let shortWinner: FoundNumber | undefined;

  const whole = await photo.recognize();
  for (const crop of [null, ...middleCrops(photo)]) {
    const text = crop ? await rereadRegion(photo, whole, crop) : whole;
    const pick = pickMileage(text, { previousMileage });
    // ML Kit's frames are optional, and without one there is nowhere to look again.
    if (pick.value !== null && !pick.frame) return pick;
    seen.push(...numbersIn(pick));

    for (const row of likelyRows(text, pick)) {
      if (rowsRead.some((earlier) => isSamePlace(earlier, row))) continue;
      rowsRead.push(row);
      const { winner, ranked } = await rereadRow(photo, { text, row, previousMileage });
      if (winner && passesForMileage(winner)) return toPick(winner, [...ranked, ...voted, ...seen]);
      shortWinner ??= winner;
      voted.push(...ranked);
    }
  }
  return toPick(shortWinner, [...voted, ...seen]);
}
