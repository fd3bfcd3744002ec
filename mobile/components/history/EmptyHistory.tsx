import { useTranslation } from "react-i18next";
import { EmptyState, QueryFallback } from "@/components/ui";
import type { InspectionList } from "@/hooks/useInspections";

/** What a list of the location's inspections says when it has no rows. */
export function EmptyHistory({ list, isFiltered }: { list: InspectionList; isFiltered?: boolean }) {
  const { t } = useTranslation();
  const state = isFiltered ? "noMatch" : "empty";
  return (
    <QueryFallback request={list.request}>
      {list.unreadableCount === 0 && (
        <EmptyState
          icon={isFiltered ? "search" : "car-outline"}
          title={t(`history.${state}Title`)}
          body={t(`history.${state}Body`)}
        />
      )}
    </QueryFallback>
  );
}
