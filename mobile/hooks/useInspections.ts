import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/contexts/ServicesContext";
import {
  isBeyond,
  listItemOf,
  listItems,
  type ListOrder,
  type ListQuery,
} from "@/services/history";
import { inspectionListQuery, inspectionQuery } from "./queries/inspections";
import { useLocation } from "./useSession";

/** The current location's inspections: the server's pages, merged with what the phone holds. */
export function useInspections(order: ListOrder, filter: Omit<ListQuery, "locationId"> = {}) {
  const services = useServices();
  const { stores, history } = services;
  const query = { ...filter, locationId: useLocation().id };
  const request = useInfiniteQuery({
    ...inspectionListQuery(services, query),
    // Coming back to a screen fetches its list again.
    enabled: useIsFocused(),
  });

  // Each confirmed file changes the unsent store, but only a new or ended record changes a list.
  useStore(stores.unsent, useShallow(Object.keys));
  useStore(stores.cached);
  const deletions = useStore(history.deletions);
  const savedAt = useStore(stores.listSavedAt, (times) => times[query.locationId]);

  const pages = request.data?.pages ?? [];
  const fetched = pages.flatMap(({ items }) => items).filter(({ id }) => !deletions[id]);
  const lastFetched = pages.at(-1)?.next?.after;
  const all = order(listItems(stores, query, fetched));

  return {
    /** Older rows that the phone holds wait for their page, unless it cannot be had. */
    rows: request.isError ? all : all.filter((row) => !isBeyond(lastFetched, row)),
    /** Inspections may be missing from this row on. */
    firstBeyondGap: all.find((row) => isBeyond(lastFetched, row)),
    lastFetched,
    unreadableCount: pages.reduce((count, page) => count + page.unreadableCount, 0),
    request,
    savedAt,
  };
}

export type InspectionList = ReturnType<typeof useInspections>;

export function useInspectionOnPhone(id: string) {
  const { stores } = useServices();
  const unsent = useStore(stores.unsent, (all) => all[id]);
  const cached = useStore(stores.cached, (all) => all[id]?.inspection);
  return useMemo(() => listItemOf(unsent, cached), [unsent, cached]);
}

/** Whether the server has said that a manager deleted it. */
export const useIsDeleted = (id: string) =>
  useStore(useServices().history.deletions, (deletions) => id in deletions);

/** One inspection: the phone's copy at once, then the server's. */
export function useInspection(id: string) {
  const services = useServices();
  const onPhone = useInspectionOnPhone(id);
  const isDeleted = useIsDeleted(id);
  const isUnsent = services.stores.unsent.get(id) !== undefined;
  const isOnlyOnPhone = isUnsent && !services.stores.cached.get(id);
  const request = useQuery({
    ...inspectionQuery(services, id),
    enabled: useIsFocused() && !isOnlyOnPhone && !isDeleted,
  });
  return {
    inspection: isDeleted ? undefined : (onPhone ?? request.data),
    isUnsent,
    isDeleted,
    request,
  };
}
