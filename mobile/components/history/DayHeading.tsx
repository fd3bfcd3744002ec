import { formatAsRecorded, recordedDate, type Instant } from "@onceover/core";
import { isThisYear, isToday, isYesterday, parseISO } from "date-fns";
import { Text } from "@/components/ui";
import { t } from "@/locales";

function dayName(instant: Instant): string {
  const day = parseISO(recordedDate(instant));
  if (isToday(day)) return t("history.today");
  if (isYesterday(day)) return t("history.yesterday");
  return formatAsRecorded(
    instant,
    t(isThisYear(day) ? "format.weekday" : "format.longDayWithYear"),
  );
}

/** Names the day, unless the row above is from the same one. */
export function DayHeading({ at, above }: { at: Instant; above?: Instant }) {
  if (above && recordedDate(above) === recordedDate(at)) return null;
  return (
    <Text role="heading" variant="strong">
      {dayName(at)}
    </Text>
  );
}
