import { useTranslation } from "react-i18next";
import { GapNotice, ListNotices, TimelineEntry, VehicleSummary } from "@/components/history";
import { StartButtons } from "@/components/scanner";
import {
  EmptyState,
  Header,
  Notice,
  PagedList,
  QueryFallback,
  Screen,
  Stack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useLocation } from "@/hooks/useSession";
import { useVehicleHistory } from "@/hooks/useVehicleHistory";

export function VehicleHistoryScreen({ route: { params } }: ScreenProps<"VehicleHistory">) {
  const { t } = useTranslation();
  const { known, isChecking, list, lacksLatest, refetch } = useVehicleHistory(params.mva);
  const hasHistory = known.vehicle.inspectionCount > 0;

  return (
    <Screen footer={<StartButtons known={known} />}>
      <Header joinsBody={hasHistory} title={params.mva} subtitle={useLocation().name} />
      <PagedList
        joinsHeader={hasHistory}
        items={list.rows}
        paging={list.request}
        onRefresh={refetch}
        top={
          <>
            {hasHistory && <VehicleSummary known={known} isChecking={isChecking} />}
            <ListNotices list={list} />
            {lacksLatest && list.rows.length > 0 && (
              <Notice tone="quiet" icon="time-outline" text={t("vehicle.lacksLatest")} />
            )}
          </>
        }
        renderItem={(row) => (
          <Stack gap={10}>
            {row === list.firstBeyondGap && <GapNotice />}
            <TimelineEntry row={row} isLast={row === list.rows.at(-1)} />
          </Stack>
        )}
        empty={
          <QueryFallback request={list.request}>
            {!hasHistory && (
              <EmptyState
                icon="time-outline"
                title={t("vehicle.emptyTitle")}
                body={t("vehicle.emptyBody")}
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}
