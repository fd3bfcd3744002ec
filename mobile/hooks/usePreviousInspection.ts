import type { InspectionRecord } from "@onceover/core";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { isDeleted } from "@/services/api";
import { previousInspectionQuery } from "./queries/reports";
import { useIsOnline } from "./useSession";

export type PreviousInspection =
  | { inspection: InspectionRecord; missing: null }
  | { inspection: undefined; missing: "none" | "loading" | "deleted" | "notOnPhone" };

/** An earlier inspection's record, from the phone or else the server, or why there is none. */
export function usePreviousInspection(id: string | null): PreviousInspection {
  const { data, error } = useQuery(previousInspectionQuery(useServices(), id, useIsOnline()));
  if (data) return { inspection: data, missing: null };
  if (error) return { inspection: undefined, missing: isDeleted(error) ? "deleted" : "notOnPhone" };
  return { inspection: undefined, missing: id ? "loading" : "none" };
}
