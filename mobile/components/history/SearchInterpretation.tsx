import { formatAsRecorded, type Search } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { joined, timeText } from "@/locales/wording";

const LEAP_YEAR = 2024;

/** Shows how a date or time in the search box was read. */
export function SearchInterpretation({
  search: { mvaPart, day, times, impossible },
}: {
  search: Search;
}) {
  const { t } = useTranslation();
  if (impossible)
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        text={t("history.impossible", { words: impossible })}
      />
    );
  if (!day && times.length === 0) return null;

  const reading = joined(
    mvaPart && t("history.mvaPart", { mvaPart }),
    day &&
      formatAsRecorded(
        `${day.year ?? LEAP_YEAR}-${day.monthDay}T00:00`,
        t(day.year ? "format.longDayWithYear" : "format.longDay"),
      ),
    times.map((time) => timeText(`${LEAP_YEAR}-01-01T${time}`)).join(t("history.or")),
  );
  return <Notice tone="primary" icon="search" text={t("history.searchingFor", { reading })} />;
}
