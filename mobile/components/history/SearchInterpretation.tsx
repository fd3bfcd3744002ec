import { formatAsRecorded, type Search, type SearchedDate, type TimeSpan } from "@onceover/core";
import { Notice } from "@/components/ui";
import { t } from "@/locales";
import { joined, timeText } from "@/locales/wording";

const LEAP_YEAR = "2024";

function dateText({ year, month, day }: SearchedDate) {
  const pattern = day
    ? t(year ? "format.longDayWithYear" : "format.longDay")
    : t(year ? "history.monthWithYear" : "history.month");
  return formatAsRecorded(`${year ?? LEAP_YEAR}-${month}-${day ?? "01"}T00:00`, pattern);
}

const spanText = ({ from, to }: TimeSpan) =>
  [...new Set([from, to])].map((time) => timeText(`${LEAP_YEAR}-01-01T${time}`)).join(" – ");

/** Shows how a date or time in the search box was read. */
export function SearchInterpretation({ search: { dated } }: { search: Search }) {
  if (!dated) return null;
  const { code, date, times } = dated;
  const reading = joined(code, date && dateText(date), times.map(spanText).join(t("history.or")));
  return <Notice tone="primary" icon="search" text={t("history.searchingFor", { reading })} />;
}
