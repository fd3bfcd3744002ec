import { formatMileage } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StaleListNotice, TimelineEntry } from "@/components/history";
import { StartButtons } from "@/components/scanner";
import {
  Card,
  EmptyState,
  Figures,
  Header,
  PagedList,
  Screen,
  QueryFallback,
} from "@/components/ui";
import { useInspections } from "@/hooks/useInspections";
import { useVehicle } from "@/hooks/useVehicle";
import { useLocation } from "@/hooks/useSession";
import { NO_VALUE } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";

export function VehicleHistoryScreen({ route: { params } }: ScreenProps<"VehicleHistory">) {
  const { t } = useTranslation();
  const { known } = useVehicle(params.mva);
  const { lastMileage, lastInspection, inspectionCount } = known.vehicle;
  const list = useInspections({ mva: params.mva });

  return (
    <Screen footer={<StartButtons known={known} />}>
      <Header joinsBody title={params.mva} subtitle={useLocation().name} />
      <PagedList
        joinsHeader
        items={list.rows}
        paging={list.request}
        top={
          <>
            <Card>
              <Figures
                figures={[
                  {
                    label: t("vehicle.lastMileage"),
                    value: lastMileage === null ? NO_VALUE : formatMileage(lastMileage),
                  },
                  { label: t("vehicle.inspections"), value: inspectionCount },
                  { label: t("damage.marks"), value: lastInspection?.damageCount ?? NO_VALUE },
                ]}
              />
            </Card>
            <StaleListNotice list={list} />
          </>
        }
        renderItem={(row, index) => (
          <TimelineEntry row={row} earlier={list.rows.slice(index + 1)} />
        )}
        empty={
          <QueryFallback request={list.request}>
            <EmptyState
              icon="time-outline"
              title={t("vehicle.emptyTitle")}
              body={t("vehicle.emptyBody")}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}
