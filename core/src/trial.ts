import { endOfDay } from "date-fns";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Location } from "./schemas/locations";

// Two clocks a few seconds apart must not turn a trial of 14 days into one of 15.
const ROUNDING_SLACK_MS = 2 * millisecondsInMinute;

/** Days left, rounded up; 0 once the trial has ended. */
export function trialDaysLeft(trialEndsAt: string, now: Date): number {
  const remaining = Date.parse(trialEndsAt) - now.getTime();
  if (remaining <= 0) return 0;
  return Math.max(1, Math.ceil((remaining - ROUNDING_SLACK_MS) / millisecondsInDay));
}

/** Counts 24 hours a day, so that a change of clocks on the way cannot round 14 days up to 15. */
export const trialEndIn = (days: number, now: Date): Date =>
  days === 0 ? endOfDay(now) : new Date(now.getTime() + days * millisecondsInDay);

export type StartBlock = "suspended" | "trialEnded";

/** Why no inspection may start at a location, or null when one may. */
export function startBlock(
  { status, trialEndsAt }: Pick<Location, "status" | "trialEndsAt">,
  now: Date,
): StartBlock | null {
  if (status !== "active") return "suspended";
  return trialEndsAt !== null && trialDaysLeft(trialEndsAt, now) === 0 ? "trialEnded" : null;
}
