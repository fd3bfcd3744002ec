import { trialDaysLeft as daysUntil, type Invite } from "@onceover/core";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  IconButton,
  Inline,
  layout,
  showSuccess,
  Text,
  TextLink,
  useConfirm,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useLocation, useServerNow } from "@/hooks/useSession";

export function InviteCard({
  invite,
  onRevoke,
}: {
  invite: Invite;
  onRevoke: () => Promise<unknown>;
}) {
  const { t } = useTranslation();
  const { device } = useServices();
  const location = useLocation();
  const { ask, sheet } = useConfirm();
  const daysLeft = daysUntil(invite.expiresAt, useServerNow());
  const code = `${invite.code.slice(0, 4)} ${invite.code.slice(4)}`;

  const copy = () => setStringAsync(invite.code).then(() => showSuccess(t("team.copied")));
  const share = () => device.shareText(t("team.invitation", { location: location.name, code }));
  const revoke = () =>
    ask({
      title: t("team.revokeTitle", { code }),
      body: t("team.revokeBody"),
      confirmLabel: t("team.revokeConfirm"),
      onConfirm: onRevoke,
    });

  return (
    <Card style={[layout.row, styles.card]}>
      <View style={layout.fill}>
        <Text selectable variant="title" style={styles.code}>
          {code}
        </Text>
        <Inline style={[layout.wrap, styles.terms]}>
          <Text variant="caption" color="quiet">
            {t("team.expires", { count: daysLeft })}
          </Text>
          <TextLink small isInline label={t("team.revoke")} onPress={revoke} />
        </Inline>
      </View>
      <IconButton
        icon="copy-outline"
        tone="primary"
        label={t("team.copy", { code })}
        onPress={copy}
      />
      <IconButton
        icon="share-outline"
        tone="primary"
        label={t("team.share", { code })}
        onPress={share}
      />
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  code: { letterSpacing: 0.8 },
  terms: { rowGap: 0 },
});
