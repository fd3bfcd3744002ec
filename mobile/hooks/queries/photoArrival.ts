import { queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";
import { isDeleted, isUnreachable, problemCode } from "@/services/api";

const ASK_AGAIN_AFTER_MS = 5000;

/** Whether the server has a photo yet, or else why it cannot be shown. */
export const photoArrivalQuery = ({ api, log }: Services, inspectionId: string, photoId: string) =>
  queryOptions({
    queryKey: ["photoArrival", photoId],
    async queryFn() {
      try {
        await api.downloadPhoto(inspectionId, photoId, "thumb");
        return "arrived";
      } catch (error) {
        if (isUnreachable(error)) return "offline";
        if (isDeleted(error)) return "deleted";
        if (problemCode(error) === "not_found") return "notUploaded";
        log.add("Asking for a photo", error);
        return "failed";
      }
    },
    refetchInterval: ASK_AGAIN_AFTER_MS,
    gcTime: 0,
  });
