import { RefreshControl } from "react-native";
import { usePalette } from "@/contexts/ThemeContext";
import { useSinglePress } from "@/hooks/useSinglePress";
import { showIfFails } from "./toasts";

export function usePullToRefresh(refresh?: () => Promise<unknown>, isOnGradient = false) {
  const { primary, onBrand } = usePalette();
  const { press, isRunning } = useSinglePress(() => refresh?.());
  return (
    refresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={() => showIfFails(press())}
        tintColor={isOnGradient ? onBrand : primary}
        // iOS would draw the spinner behind the header's apron.
        style={{ zIndex: 1 }}
        colors={[primary]}
      />
    )
  );
}
