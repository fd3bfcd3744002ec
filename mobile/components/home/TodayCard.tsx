import { recordedDate, type InspectionKind } from "@onceover/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Card, Figures } from "@/components/ui";
import type { InspectionList } from "@/hooks/useInspections";
import { useUnsent } from "@/hooks/useUnsent";
import { today } from "@/locales/wording";
import { useStack } from "@/hooks/useStack";

export function TodayCard({ list: { rows, lastFetched, request } }: { list: InspectionList }) {
  const { t } = useTranslation();
  const stack = useStack();
  const waiting = useUnsent().length;
  const date = today();
  const todays = rows.filter(({ completedAt }) => recordedDate(completedAt) === date);
  const count = (kind: InspectionKind) => todays.filter((row) => row.kind === kind).length;

  // A busy day fills more than one page.
  const { isFetching, isError, fetchNextPage } = request;
  const mayHaveMore = !isFetching && !isError && todays.some(({ id }) => id === lastFetched?.id);
  useEffect(() => {
    if (mayHaveMore) void fetchNextPage();
  }, [mayHaveMore, rows.length, fetchNextPage]);

  return (
    <Card>
      <Figures
        figures={[
          { label: t("home.checkedOut"), value: count("checkout") },
          { label: t("home.checkedIn"), value: count("checkin") },
          {
            label: t("home.toUpload"),
            value: waiting,
            tone: waiting > 0 ? "warning" : undefined,
            onPress: () => stack.navigate("Uploads"),
          },
        ]}
      />
    </Card>
  );
}
