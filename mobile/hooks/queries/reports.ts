import { queryOptions, skipToken } from "@tanstack/react-query";
import type { Services } from "@/services";
import { recordInStores, recordOnPhone } from "@/services/referencePhotos";

export const reportQuery = ({ reports }: Services, id: string) =>
  queryOptions({
    queryKey: ["report", id],
    queryFn: () => reports.make(id).then(() => id),
    gcTime: 0,
  });

/** A record never changes, so only a change of signal is a reason to ask again. */
export const previousInspectionQuery = (services: Services, id: string | null, isOnline: boolean) =>
  queryOptions({
    queryKey: ["previousInspection", id, isOnline],
    queryFn: id
      ? async () => (await recordOnPhone(services, id)) ?? services.history.fetchOne(id)
      : skipToken,
    initialData: () => (id ? recordInStores(services, id) : undefined),
    placeholderData: (last) => (last?.id === id ? last : undefined),
    staleTime: "static",
  });
