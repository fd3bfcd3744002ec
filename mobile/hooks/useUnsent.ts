import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { isVisibleTo } from "@/services/uploads";
import { useSession } from "./useSession";

/** The finished inspections that wait on this phone and that this user may see, newest first. */
export const useUnsent = () =>
  Object.values(useStore(useServices().stores.unsent))
    .filter(isVisibleTo(useSession()))
    .sort((a, b) => (a.orderedAt < b.orderedAt ? 1 : -1));

/** What the queue is doing about an inspection at this moment. */
export function useUploadActivity(id: string) {
  const { uploads } = useServices();
  return {
    isSending: useSyncExternalStore(uploads.subscribe, () => uploads.isSending(id)),
    pause: useSyncExternalStore(uploads.subscribe, () => uploads.pauseOf(id)),
  };
}
