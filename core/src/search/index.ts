import { compactCode } from "../mva";
import { recordedDate, recordedTime, type Instant } from "../time";
import { tidyTyping } from "../typing";
import { findDate, type SearchedDay } from "./dates";
import { findTime } from "./times";

export type { SearchedDay };

export interface Search {
  /** Any part of an MVA; empty when the search names none. */
  mvaPart: string;
  day: SearchedDay | null;
  /** "HH:mm" times, of which any may match; empty when the search names none. */
  times: string[];
  /** The words that name a date or time which does not exist. */
  impossible: string | null;
}

/** Reads the History search box, for the server and for the offline list alike. */
export function parseSearch(typed: string, { dayFirst = false } = {}): Search {
  const text = tidyTyping(typed).toLowerCase();
  // On its own, "2pm" may be part of an MVA.
  const time = /^\w*$/.test(text) ? null : findTime(text);
  const withoutTime = time ? text.replace(time.words, "") : text;
  const date = findDate(withoutTime, dayFirst);
  const rest = date ? withoutTime.replace(date.words, "") : withoutTime;
  const impossibleDate = date?.day === null ? date.words : null;
  const impossibleTime = time?.times.length === 0 ? time.words : null;
  return {
    // A stamp or a heading may be pasted whole, with its punctuation.
    mvaPart: compactCode(date || time ? rest.replace(/[,·]|\b(?:at|on)\b/g, "") : rest),
    day: date?.day ?? null,
    times: time?.times ?? [],
    impossible: impossibleDate ?? impossibleTime,
  };
}

export interface InspectionFilter {
  search?: Search;
  /** One whole MVA. */
  mva?: string;
  /** "YYYY-MM-DD"; both ends are included. */
  from?: string;
  to?: string;
}

interface Searchable {
  mva: string;
  completedAt: Instant;
}

/** Dates and times match the completion time as the report prints it. */
export function matchesFilter(inspection: Searchable, filter: InspectionFilter): boolean {
  const date = recordedDate(inspection.completedAt);
  const { mva = inspection.mva, from = date, to = date, search } = filter;
  const isInRange = from <= date && date <= to;
  return mva === inspection.mva && isInRange && (!search || matchesSearch(inspection, search));
}

function matchesSearch({ mva, completedAt }: Searchable, search: Search): boolean {
  const { mvaPart, day, times, impossible } = search;
  return (
    impossible === null &&
    mva.includes(mvaPart) &&
    (day === null || recordedDate(completedAt).endsWith(`${day.year ?? ""}-${day.monthDay}`)) &&
    (times.length === 0 || times.includes(recordedTime(completedAt)))
  );
}
