import { startBlock } from "@onceover/core";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { currentLocation, serverNow } from "@/stores/session";
import { useLastKnown } from "./useLastKnown";

export const useSession = () => useStore(useServices().stores.session);

/** For the screens behind sign-in. */
export const useUser = () => useLastKnown(useSession().user);

/** For the screens of a location's members. */
export const useLocation = () => useLastKnown(currentLocation(useSession()));

export const useServerNow = () => serverNow(useSession());

export const useStartBlock = () => startBlock(useLocation(), useServerNow());

export const useIsOnline = () => useStore(useServices().stores.runtime, ({ isOnline }) => isOnline);
