import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useSession } from "@/hooks/useSession";
import { keptWorkText, sentences } from "@/locales/accessWording";

/** Tells someone who did not sign out why they must sign in. */
export function LapsedNotice() {
  const { t } = useTranslation();
  const { lapsed } = useSession();
  return (
    lapsed && (
      <Notice icon="time-outline" text={sentences(t("signIn.lapsed"), keptWorkText(lapsed))} />
    )
  );
}
