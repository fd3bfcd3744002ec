import { LIMITS, parseSearch } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import {
  datesOf,
  DayHeading,
  InspectionCard,
  RangeFilter,
  SearchInterpretation,
  StaleListNotice,
  type Period,
} from "@/components/history";
import {
  EmptyState,
  Field,
  Header,
  PagedList,
  Screen,
  Stack,
  QueryFallback,
} from "@/components/ui";
import { useInspections } from "@/hooks/useInspections";
import { useLocation } from "@/hooks/useSession";
import { WRITES_DAY_FIRST } from "@/locales";

const TYPING_PAUSE_MS = 200;

export function HistoryScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [period, setPeriod] = useState<Period>("all");
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const search = parseSearch(q, { dayFirst: WRITES_DAY_FIRST });
  const isSearching = q !== "" && !search.impossible;
  const list = useInspections({
    ...datesOf(period),
    ...(isSearching && { q, dayFirst: WRITES_DAY_FIRST }),
  });
  const rows = search.impossible ? [] : list.rows;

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
            <RangeFilter period={period} onChange={setPeriod} />
            <SearchInterpretation search={search} />
            <StaleListNotice list={list} />
          </>
        }
        renderItem={(row, index) => (
          <Stack gap={10}>
            <DayHeading at={row.completedAt} above={rows[index - 1]?.completedAt} />
            <InspectionCard row={row} isUnderDay />
          </Stack>
        )}
        empty={
          <QueryFallback request={list.request}>
            {q === "" && period === "all" ? (
              <EmptyState
                icon="car-outline"
                title={t("history.emptyTitle")}
                body={t("history.emptyBody")}
              />
            ) : (
              <EmptyState
                icon="search"
                title={t("history.noMatchTitle")}
                body={t("history.noMatchBody")}
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}
