import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useOnForeground } from "./useOnForeground";

const QUICK_SYNC_EVERY_MS = 60_000;
const SYNC_EVERY_MS = 15 * 60_000;

/** Syncs at launch or sign-in, on foreground, when the signal returns, and now and then. */
export function useSync() {
  const { device, stores, uploads, sync } = useServices();
  const queries = useQueryClient();

  function catchUp({ isQuick = false } = {}) {
    void sync({ isQuick });
    void queries.invalidateQueries(undefined, { cancelRefetch: false });
  }
  useOnForeground(() => catchUp());
  const onTimer = useEffectEvent(catchUp);

  const wasConnected = useRef(true);
  const onNetworkChange = useEffectEvent((isConnected: boolean) => {
    // The report can be wrong, so it changes the banner and never forbids a request.
    if (isConnected && !wasConnected.current) uploads.dropStalled();
    wasConnected.current = isConnected;
    if (isConnected) catchUp();
    else stores.runtime.setState({ isOnline: false });
  });

  useEffect(() => {
    void sync();
    const stopSending = uploads.keepSending();
    const stopWatching = device.watchNetwork((isConnected) => onNetworkChange(isConnected));
    const timers = [
      setInterval(() => onTimer({ isQuick: true }), QUICK_SYNC_EVERY_MS),
      setInterval(() => onTimer(), SYNC_EVERY_MS),
    ];
    return () => {
      stopSending();
      stopWatching();
      timers.forEach(clearInterval);
    };
  }, [device, uploads, sync]);
}
