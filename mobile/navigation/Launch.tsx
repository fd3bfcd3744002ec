import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { hide } from "expo-splash-screen";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showIfFails, Button, EmptyState, layout, showFailure } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { usePalette } from "@/contexts/ThemeContext";
import { useShareDiagnostics } from "@/hooks/useShareDiagnostics";

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Holds the splash screen until the fonts and the stored work are loaded. */
export function Launch({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { open, stores, walkAround, log } = useServices();
  const shareDiagnostics = useShareDiagnostics();
  const { background } = usePalette();
  const [state, setState] = useState<"opening" | "open" | "failed">("opening");

  const launch = useCallback(
    () =>
      Promise.all([open(), loadAsync(FONT_FILES)])
        .then(
          () => setState("open"),
          (error: unknown) => {
            log.add("Opening the app", error);
            setState("failed");
          },
        )
        .finally(hide),
    [open, log],
  );
  useEffect(() => void launch(), [launch]);

  useEffect(() => {
    if (state !== "open") return;
    showIfFails(walkAround.resumePending());
    return stores.runtime.subscribe(({ backgroundFailure }, before) => {
      if (backgroundFailure !== before.backgroundFailure) showFailure(backgroundFailure?.error);
    });
  }, [state, stores, walkAround]);

  return (
    <View style={[layout.fill, { backgroundColor: background }]}>
      {state === "open" && children}
      {state === "failed" && (
        <EmptyState
          icon="lock-closed-outline"
          tone="error"
          title={t("launch.failedTitle")}
          body={t("launch.failedBody")}
        >
          <Button label={t("action.tryAgain")} onPress={launch} />
          <Button variant="plain" label={t("diagnostics.share")} onPress={shareDiagnostics} />
        </EmptyState>
      )}
    </View>
  );
}
