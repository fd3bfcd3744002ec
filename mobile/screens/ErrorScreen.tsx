import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { useShareDiagnostics } from "@/hooks/useShareDiagnostics";

/** Takes the place of a screen that threw. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="bug-outline" tone="error" title={t("crash.title")} body={t("crash.body")}>
      <Button
        icon="home-outline"
        label={t("crash.home")}
        onPress={resetErrorBoundary}
        style={styles.home}
      />
      <Button variant="plain" label={t("diagnostics.share")} onPress={useShareDiagnostics()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  home: { alignSelf: "stretch", marginTop: 12 },
});
