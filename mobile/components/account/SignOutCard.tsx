import { useTranslation } from "react-i18next";
import { Card, Row, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useUser } from "@/hooks/useSession";
import { useUnsent } from "@/hooks/useUnsent";

/** Sign-out and account deletion, each saying what happens to unsent work. */
export function useSignOut() {
  const { t } = useTranslation();
  const { account } = useServices();
  const { ask, sheet } = useConfirm();
  const { role } = useUser();
  const count = useUnsent().length;
  const withUnsent = (text: string) =>
    count > 0 ? `${t("profile.unsentStay", { count })} ${text}` : text;

  const signOut = () =>
    ask({
      title: t("profile.signOutTitle"),
      body: withUnsent(t("profile.signOutBody")),
      confirmLabel: t("profile.signOut"),
      onConfirm: account.signOut,
    });

  const deleteAccount = () =>
    ask({
      title: t("profile.deleteTitle"),
      body: withUnsent(t(role === "manager" ? "profile.deleteManagerBody" : "profile.deleteBody")),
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
