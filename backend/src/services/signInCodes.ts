import { addHours, addMinutes, differenceInMilliseconds } from "date-fns";
import type { SentCode } from "../models";
import { problems } from "../problems";

export const CODE_MINUTES = 10;
// Mail can be slow, so the code before the newest works too.
const CODES_THAT_WORK = 2;
// One stranger cannot use up the owner's day.
const MAX_CODES_A_DAY = { fromOneNetwork: 20, inAll: 60 };

export const workingCodes = (codes: SentCode[], now: Date) =>
  codes
    .slice(-CODES_THAT_WORK)
    .filter(({ hash, sentAt }) => hash && addMinutes(sentAt, CODE_MINUTES) > now);

/** Void codes still count toward the day's limit. */
export const voided = (codes: SentCode[]) => codes.map((code) => ({ ...code, hash: null }));

/** The last day's codes with one more, unless that is one too many. */
export function withCode(codes: SentCode[], code: SentCode): SentCode[] {
  const countsForMs = ({ sentAt }: SentCode) =>
    differenceInMilliseconds(addHours(sentAt, 24), code.sentAt);
  const today = codes.filter((each) => countsForMs(each) > 0);
  const fromHere = today.filter(({ networkHash }) => networkHash === code.networkHash);
  const oldest = fromHere.at(-MAX_CODES_A_DAY.fromOneNetwork) ?? today.at(-MAX_CODES_A_DAY.inAll);
  if (oldest) throw problems.tooManyCodes(countsForMs(oldest));
  return [...today, code];
}
