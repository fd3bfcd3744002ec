import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  datesOf,
  DayHeading,
  EmptyHistory,
  GapNotice,
  HistoryFilters,
  InspectionCard,
  ListNotices,
  SearchInterpretation,
  type Filters,
} from "@/components/history";
import { EmptyState, Header, PagedList, Screen, Stack, useSearchField } from "@/components/ui";
import { useInspections } from "@/hooks/useInspections";
import { useLocation } from "@/hooks/useSession";
import { WRITES_DAY_FIRST } from "@/locales";
import { latestDayFirst, searchOf } from "@/services/history";

export function HistoryScreen() {
  const { t } = useTranslation();
  const { q, field } = useSearchField(t("history.search"), t("history.searchPlaceholder"));
  const [{ period, newDamage }, setFilters] = useState<Filters>({
    period: "all",
    newDamage: false,
  });
  const filter = { q, dayFirst: WRITES_DAY_FIRST, newDamage, ...datesOf(period) };
  const search = searchOf(filter);
  const list = useInspections(latestDayFirst, filter);
  const { rows } = list;

  return (
    <Screen>
      <Header title={t("history.title")} subtitle={useLocation().name}>
        {field}
      </Header>
      <PagedList
        items={rows}
        paging={list.request}
        top={
          <>
            <HistoryFilters period={period} newDamage={newDamage} onChange={setFilters} />
            <SearchInterpretation search={search} />
            <ListNotices list={list} />
          </>
        }
        renderItem={(row, index) => (
          <Stack gap={10}>
            {row === list.firstBeyondGap && <GapNotice />}
            <DayHeading at={row.completedAt} above={rows[index - 1]?.completedAt} />
            <InspectionCard row={row} isUnderDay showsAgreement={q !== ""} />
          </Stack>
        )}
        empty={
          search.impossible ? (
            <EmptyState
              icon="calendar-outline"
              tone="warning"
              title={t("history.impossible", { words: search.impossible })}
              body={t("history.noMatchBody")}
            />
          ) : (
            <EmptyHistory list={list} isFiltered={q !== "" || period !== "all" || newDamage} />
          )
        }
      />
    </Screen>
  );
}
