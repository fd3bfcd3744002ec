import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import type { DraftEdit } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { useLastKnown } from "./useLastKnown";
import { useLocation } from "./useSession";

export const useDraft = (draftId: string): Draft =>
  useLastKnown(useStore(useServices().stores.drafts, (drafts) => drafts[draftId]));

export function useEditDraft({ id }: Draft) {
  const { walkAround } = useServices();
  return (change: DraftEdit | Partial<Draft>) => walkAround.edit(id, change);
}

/** The current location's drafts, newest first. */
export function useDrafts(): Draft[] {
  const location = useLocation();
  return Object.values(useStore(useServices().stores.drafts))
    .filter(({ locationId }) => locationId === location.id)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}
