import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function useOnForeground(listener: () => void) {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && notify(),
    );
    return () => subscription.remove();
  }, []);
}
