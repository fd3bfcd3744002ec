import { RefreshControl } from "react-native";
import { usePalette } from "@/contexts/ThemeContext";
import { useOnePress } from "@/hooks/useOnePress";
import { attempt } from "./toasts";

export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const { primary } = usePalette();
  const { press, isRunning } = useOnePress(() => refresh?.());
  return (
    refresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={() => attempt(press())}
        tintColor={primary}
        colors={[primary]}
      />
    )
  );
}
