import { knownHistoryOf, newestFirst, summarizeVehicle } from "@onceover/core";
import type { KnownVehicle } from "@/services/fleet";
import { lastSeenFirst, type InspectionListItem } from "@/services/history";
import { useInspections } from "./useInspections";
import { useVehicle } from "./useVehicle";

/** A car's summary and its list, which agree even if only one of their requests is answered. */
export function useVehicleHistory(mva: string) {
  const { known, isChecking, request } = useVehicle(mva);
  const list = useInspections(lastSeenFirst, { mva });
  const isListNewer = list.request.dataUpdatedAt > request.dataUpdatedAt;
  const last = known.vehicle.lastInspection;
  return {
    known: isListNewer ? withNewerRows(known, list.rows) : known,
    isChecking,
    list,
    lacksLatest: list.request.isError && !!last && !list.rows.some(({ id }) => id === last.id),
    refetch: () => Promise.all([request.refetch(), list.request.refetch()]),
  };
}

function withNewerRows(known: KnownVehicle, rows: InspectionListItem[]): KnownVehicle {
  const last = known.vehicle.lastInspection;
  const lastRow = rows.find(({ id }) => id === last?.id) ?? last;
  const newer = rows.filter((row) => !lastRow || newestFirst(row, lastRow) < 0);
  const vehicle = summarizeVehicle(known.vehicle, newer.reverse());
  return { vehicle, history: { ...known.history, ...knownHistoryOf(vehicle) } };
}
