import type { InspectionRecord, VehicleRef } from "@onceover/core";
import { infiniteQueryOptions, mutationOptions, queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";
import type { ListQuery, PageStart } from "@/services/history";

// While a teammate's files arrive. After that, it is fetched at each sync like the rest.
const WATCH_UPLOAD = { everyMs: 5000, times: 24 };

export const inspectionListQuery = ({ history }: Services, query: ListQuery) =>
  infiniteQueryOptions({
    queryKey: ["inspections", query],
    queryFn: ({ pageParam }) => history.fetchPage(query, pageParam),
    initialPageParam: null as PageStart | null,
    getNextPageParam: ({ next }) => next,
    // The phone's own cache fills a list at once, and old pages would all be fetched again.
    gcTime: 0,
  });

export const inspectionQuery = ({ history }: Services, id: string) =>
  queryOptions({
    queryKey: ["inspection", id],
    queryFn: () => history.fetchOne(id),
    refetchInterval: ({ state }) =>
      !state.error &&
      state.data?.status === "completed" &&
      state.dataUpdateCount < WATCH_UPLOAD.times &&
      WATCH_UPLOAD.everyMs,
  });

/** A change to one reading changes the car's last mileage, and the distances round it. */
const refreshCar = ({ fleet, history, log }: Services, { locationId, mva }: VehicleRef) =>
  Promise.all([
    fleet.fetch({ locationId, mva }),
    history.fetchPage({ locationId, mva }, null),
  ]).catch(log.failed("Refreshing a car"));

export const deletionMutation = (services: Services, record: InspectionRecord) =>
  mutationOptions({
    mutationFn: () => services.history.delete(record),
    onSuccess: () => void refreshCar(services, record),
  });

/** Voids the mileage for a reason, or with none undoes that. */
export const mileageVoidMutation = (services: Services, record: InspectionRecord) =>
  mutationOptions({
    mutationFn: (reason: string | null) =>
      reason === null
        ? services.history.restoreMileage(record.id)
        : services.history.voidMileage(record.id, reason),
    onSuccess: () => void refreshCar(services, record),
  });
