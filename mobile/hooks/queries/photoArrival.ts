import { queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";
import { isRefusal, isUnreachable } from "@/services/api";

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
        if (isRefusal(error) && error.status === 410) return "deleted";
        if (isRefusal(error) && error.status === 404) return "notUploaded";
        log.add("Asking for a photo", error);
        return "failed";
      }
    },
    refetchInterval: ASK_AGAIN_AFTER_MS,
    gcTime: 0,
  });
