import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { isUnreachable } from "@/services/api";
import { errorMessage } from "@/services/errors";
import { Button } from "./Button";
import { IconTile, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export function Spinner({ size }: { size?: "large" }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("state.loading")} size={size} color={usePalette().primary} />
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={[layout.centered, styles.state]}>
      <Spinner size="large" />
      <Text color="quiet">{t("state.loading")}</Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, children }: EmptyStateProps) {
  return (
    <View style={[layout.centered, styles.state]}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color="quiet" centered>
        {body}
      </Text>
      {children}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const heading = isUnreachable(error)
    ? ({ icon: "cloud-offline-outline", tone: "warning", title: t("state.offline") } as const)
    : ({ icon: "alert-circle-outline", tone: "error", title: t("state.failed") } as const);
  return (
    <EmptyState {...heading} body={errorMessage(error)}>
      <Button variant="soft" icon="refresh" label={t("action.tryAgain")} onPress={onRetry} />
    </EmptyState>
  );
}

interface Request {
  isPending: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** What a list with nothing to show says: that it is loading, that it failed, or `children`. */
export function QueryFallback({ request, children }: { request: Request; children?: ReactNode }) {
  if (request.error) return <FailedState error={request.error} onRetry={request.refetch} />;
  return request.isPending ? <LoadingState /> : children;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: 10, padding: 24 },
});
