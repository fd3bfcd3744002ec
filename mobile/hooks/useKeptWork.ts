import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { countKeptWork } from "@/services/account/keptWork";
import { useSession } from "./useSession";

export function useKeptWork() {
  const { stores } = useServices();
  const drafts = Object.values(useStore(stores.drafts));
  const unsent = Object.values(useStore(stores.unsent));
  return countKeptWork(useSession(), drafts, unsent);
}
