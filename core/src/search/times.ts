/** From one "HH:mm" to another, both included: a single minute, or a whole hour. */
export interface TimeSpan {
  from: string;
  to: string;
}

const TWELVE_HOUR = /\b(\d{1,2})(?:[:.](\d\d)(?::\d\d)?)? ?([ap])\.?m\b\.?/;
const BARE = /\b(\d{1,2}):(\d\d)(?::\d\d)?\b/;

/** Finds a time in lower-case text. `times` holds all that it can mean; nothing if impossible. */
export function findTime(text: string): { words: string; times: TimeSpan[] } | null {
  const match = TWELVE_HOUR.exec(text) ?? BARE.exec(text);
  if (!match) return null;
  const [words, typedHour = "", minute, half] = match;
  const times = (Number(minute) > 59 ? [] : possibleHours(typedHour, half))
    .map((hour) => String(hour).padStart(2, "0"))
    .map((hour) => ({ from: `${hour}:${minute ?? "00"}`, to: `${hour}:${minute ?? "59"}` }));
  return { words, times };
}

function possibleHours(typed: string, half: string | undefined): number[] {
  const hour = Number(typed);
  if (hour > 23) return [];
  if (half === "a") return hour > 12 ? [] : [hour % 12];
  if (half === "p") return [(hour % 12) + 12];
  // Lists show "2:30 PM", so a bare "2:30" may mean either half of the day.
  return hour <= 12 && !typed.startsWith("0") ? [hour, (hour + 12) % 24] : [hour];
}
