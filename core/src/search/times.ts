import { twoDigits } from "./dates";

const TWELVE_HOUR = /\b(\d{1,2})(?:[:.](\d\d)(?::\d\d)?)? ?([ap])\.?m\b\.?/;
const BARE = /\b(\d{1,2}):(\d\d)(?::\d\d)?\b/;

/** Finds a time in lower-case text. `times` holds each "HH:mm" it can mean; none if impossible. */
export function findTime(text: string): { words: string; times: string[] } | null {
  const match = TWELVE_HOUR.exec(text) ?? BARE.exec(text);
  if (!match) return null;
  const [words, hour = "", minute = "00", half] = match;
  const hours = Number(minute) < 60 ? possibleHours(hour, half) : [];
  return { words, times: hours.map((each) => `${twoDigits(each)}:${minute}`) };
}

function possibleHours(typed: string, half: string | undefined): number[] {
  const hour = Number(typed);
  if (hour > 23) return [];
  if (half === "a") return hour > 12 ? [] : [hour % 12];
  if (half === "p") return [(hour % 12) + 12];
  // Lists show "2:30 PM", so a bare "2:30" may mean either half of the day.
  return hour <= 12 && !typed.startsWith("0") ? [hour, (hour + 12) % 24] : [hour];
}
