import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/contexts/ServicesContext";
import {
  isGone,
  mergeListItems,
  unsentListItem,
  type ListQuery,
  type PageStart,
  type InspectionListItem,
} from "@/services/history";
import { inspectionListQuery, inspectionQuery } from "./queries/inspections";
import { useLocation } from "./useSession";

/** The current location's inspections: the server's pages, merged with what the phone holds. */
export function useInspections(filter: Omit<ListQuery, "locationId"> = {}) {
  const services = useServices();
  const { stores } = services;
  const query = { ...filter, locationId: useLocation().id };
  const request = useInfiniteQuery({
    ...inspectionListQuery(services, query),
    // Coming back to a screen fetches its list again.
    enabled: useIsFocused(),
  });

  // Each confirmed file changes the unsent store, but only a new or ended record changes a list.
  useStore(stores.unsent, useShallow(Object.keys));
  const cached = Object.values(useStore(stores.cached)).map(({ inspection }) => inspection);
  const savedAt = useStore(stores.listSavedAt, (times) => times[query.locationId]);

  const rows = mergeListItems(query, {
    fetched: request.data?.pages.flatMap(({ items }) => items) ?? [],
    hasMore: request.hasNextPage && !request.isError,
    onPhone: [...cached, ...stores.unsent.all().map(unsentListItem)],
  });
  return { rows, request, savedAt };
}

export type InspectionList = ReturnType<typeof useInspections>;

export function useInspectionOnPhone(id: string): InspectionListItem | undefined {
  const { stores } = useServices();
  const unsent = useStore(stores.unsent, (all) => all[id]);
  const cached = useStore(stores.cached, (all) => all[id]?.inspection);
  return useMemo(() => (unsent ? unsentListItem(unsent) : cached), [unsent, cached]);
}

/** One inspection: the phone's copy at once, then the server's. */
export function useInspection(id: string) {
  const services = useServices();
  const { stores } = services;
  const onPhone = useInspectionOnPhone(id);
  const isUnsent = stores.unsent.get(id) !== undefined;
  const request = useQuery({
    ...inspectionQuery(services, id),
    enabled: !isUnsent,
  });
  return {
    inspection: isGone(request.error) ? undefined : (onPhone ?? request.data),
    isUnsent,
    request,
  };
}
