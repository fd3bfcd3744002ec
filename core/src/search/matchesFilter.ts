import { compactCode } from "../mva";
import type { InspectionRecord } from "../schemas/inspections";
import { takenPhotos } from "../schemas/photos";
import { recordedDate, recordedTime } from "../time";
import type { DatedSearch, Search } from "./parseSearch";

export interface InspectionFilter {
  search?: Search;
  /** One whole MVA. */
  mva?: string;
  /** "YYYY-MM-DD"; both ends are included. */
  from?: string;
  to?: string;
  /** Only those with damage marked as New. */
  newDamage?: boolean;
}

type Searchable = Pick<
  InspectionRecord,
  "mva" | "agreement" | "completedAt" | "photos" | "damages"
>;

/** Dates and times match the completion time as the report prints it. */
export function matchesFilter(inspection: Searchable, filter: InspectionFilter): boolean {
  const date = recordedDate(inspection.completedAt);
  const { mva = inspection.mva, from = date, to = date, newDamage, search } = filter;
  return (
    mva === inspection.mva &&
    from <= date &&
    date <= to &&
    (!newDamage || inspection.damages.some(({ isNew }) => isNew)) &&
    (!search || matchesSearch(inspection, search))
  );
}

const matchesSearch = (inspection: Searchable, { code, dated, stamps }: Search) =>
  hasCode(inspection, code) ||
  (dated !== null && matchesDated(inspection, dated)) ||
  takenPhotos(inspection.photos).some(({ stampText }) => stamps.includes(stampText));

const hasCode = ({ mva, agreement }: Searchable, code: string) =>
  mva.includes(code) || compactCode(agreement ?? "").includes(code);

function matchesDated(inspection: Searchable, { code, date, times }: DatedSearch): boolean {
  const [year, month, day] = recordedDate(inspection.completedAt).split("-");
  const time = recordedTime(inspection.completedAt);
  const isOnDate =
    !date || ((date.year ?? year) === year && date.month === month && (date.day ?? day) === day);
  const isAtTime = times.length === 0 || times.some(({ from, to }) => from <= time && time <= to);
  return isOnDate && isAtTime && hasCode(inspection, code);
}
