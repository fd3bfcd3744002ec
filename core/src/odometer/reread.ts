import { readCrops, rowCrops } from "./crops";
import { digitRuns, readsLikeDial } from "./dial";
import { contains, isSamePlace } from "./frames";
import { withoutOtherFigures } from "./otherFigures";
import { numbersIn, pickMileage } from "./pickMileage";
import { asText, linesOf, readRows, type Row } from "./rows";
import type {
  Dashboard,
  DashboardCrop,
  Frame,
  MileagePick,
  RecognizedLine,
  RecognizedText,
} from "./types";
import { countVotes, isSettled, type Vote } from "./votes";

const MIN_DIGITS_IN_OTHER_ROW = 4;

const digitsIn = ({ text }: Row) => digitRuns(withoutOtherFigures(text)).join("").length;

/** The likeliest number's row, and the other row with most digits, which may be a garbled odometer. */
export function likelyRows(text: RecognizedText, pick: MileagePick): Frame[] {
  const rows = readRows(text);
  const likeliest = rows.find(({ frame }) => contains(frame, numbersIn(pick)[0]?.frame));
  const [other] = rows
    .filter((row) => row !== likeliest && !readsLikeDial(row.text))
    .filter((row) => digitsIn(row) >= MIN_DIGITS_IN_OTHER_ROW)
    .sort((a, b) => digitsIn(b) - digitsIn(a));
  return [likeliest, other].flatMap((row) => row?.frame ?? []);
}

interface FirstLook {
  text: RecognizedText;
  row: Frame;
  previousMileage: number | null;
}

/** Reads crops of one row until its number is settled, or the crops run out. */
export async function rereadRow(photo: Dashboard, { text, row, previousMileage }: FirstLook) {
  const isInRow = ({ frame }: { frame?: Frame | null }) => isSamePlace(frame, row);
  const surroundings = linesOf(text).filter((line) => !isInRow(line));

  // A crop's text is put in the row's place, so that captions, dials and other numbers still count.
  function voteOf(lines: RecognizedLine[]): Vote[] {
    const amended = asText([...surroundings, ...lines.filter(isInRow)]);
    const pick = pickMileage(amended, { previousMileage });
    const number = numbersIn(pick).find(isInRow);
    return number ? [{ ...number, isPicked: number.value === pick.value }] : [];
  }

  const votes = voteOf(linesOf(text));
  for (const round of rowCrops(row, photo)) {
    votes.push(...(await readCrops(photo, round)).flatMap(voteOf));
    if (isSettled(votes)) break;
  }
  return countVotes(votes, previousMileage);
}

/** Reads a region again. The text round it stays, or a range there could pass for the odometer. */
export async function rereadRegion(photo: Dashboard, whole: RecognizedText, crop: DashboardCrop) {
  const outside = linesOf(whole).filter(({ frame }) => !contains(crop.region, frame));
  const [inside = []] = await readCrops(photo, [crop]);
  const uncut = inside.filter(
    (line) => !outside.some(({ frame }) => isSamePlace(frame, line.frame)),
  );
  return asText([...outside, ...uncut]);
}
