import { LIMITS } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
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
import { EmptyState, Field, Header, PagedList, Screen, Stack } from "@/components/ui";
import { useInspections } from "@/hooks/useInspections";
import { useLocation } from "@/hooks/useSession";
import { WRITES_DAY_FIRST } from "@/locales";
import { latestDayFirst, searchOf } from "@/services/history";

const TYPING_PAUSE_MS = 200;

export function HistoryScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [{ period, newDamage }, setFilters] = useState<Filters>({
    period: "all",
    newDamage: false,
  });
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const filter = { q, dayFirst: WRITES_DAY_FIRST, newDamage, ...datesOf(period) };
  const search = searchOf(filter);
  const list = useInspections(latestDayFirst, filter);
  const { rows } = list;

  return (
    <Screen>
      <Header title={t("history.title")} subtitle={useLocation().name}>
        <Field
          label={t("history.search")}
          hidesLabel
          icon="search"
          placeholder={t("history.searchPlaceholder")}
          maxLength={LIMITS.searchLength}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
        />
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
