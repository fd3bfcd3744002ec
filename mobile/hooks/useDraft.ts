import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import type { DraftEdit } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { useLastKnown } from "./useLastKnown";
import { useLocation } from "./useSession";

export function useDraft(draftId: string): Draft {
  const { drafts } = useServices().stores;
  // Drawing a draft's screens again as it ends would only hold up the screen that replaces them.
  const subscribe = useCallback(
    (onChange: () => void) => drafts.subscribe((all) => draftId in all && onChange()),
    [drafts, draftId],
  );
  return useLastKnown(useSyncExternalStore(subscribe, () => drafts.get(draftId)));
}

export function useEditDraft({ id }: Draft) {
  const { walkAround } = useServices();
  return (change: DraftEdit | Partial<Draft>) => walkAround.edit(id, change);
}

/** The current location's drafts, newest first. */
export function useDrafts(): Draft[] {
  const location = useLocation();
  const { drafts } = useServices().stores;
  const isFocused = useIsFocused();
  // A list that is hidden behind the camera must not take time from every shot.
  useStore(drafts, (all) => (isFocused ? all : Object.keys(all).join()));
  return drafts
    .all()
    .filter(({ locationId }) => locationId === location.id)
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}
