import { useTranslation } from "react-i18next";
import { Card, Row, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useKeptWork } from "@/hooks/useKeptWork";
import { useUser } from "@/hooks/useSession";
import { keptWorkText, sentences } from "@/locales/accessWording";

/** Sign-out and account deletion, each saying what happens to drafts and unsent inspections. */
export function useSignOut() {
  const { t } = useTranslation();
  const { account } = useServices();
  const { ask, sheet } = useConfirm();
  const { role } = useUser();
  const keptWork = keptWorkText(useKeptWork());

  const signOut = () =>
    ask({
      title: t("profile.signOutTitle"),
      body: sentences(keptWork, t("profile.signOutBody")),
      confirmLabel: t("profile.signOut"),
      onConfirm: account.signOut,
    });

  const deleteAccount = () =>
    ask({
      title: t("profile.deleteTitle"),
      body: sentences(
        keptWork,
        t(role === "manager" ? "profile.deleteManagerBody" : "profile.deleteBody"),
      ),
      confirmLabel: t("profile.deleteConfirm"),
      onConfirm: account.deleteAccount,
    });

  return { signOut, deleteAccount, sheet };
}

export function SignOutCard() {
  const { t } = useTranslation();
  const { signOut, deleteAccount, sheet } = useSignOut();
  return (
    <Card>
      <Row icon="log-out-outline" tone="quiet" title={t("profile.signOut")} onPress={signOut} />
      <Row icon="trash-outline" tone="error" title={t("profile.delete")} onPress={deleteAccount} />
      {sheet}
    </Card>
  );
}
