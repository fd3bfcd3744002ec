import { useTranslation } from "react-i18next";
import { NameForm } from "@/components/account";
import { OnboardingLayout, Card, IconTile, TextLink } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";

export function NameScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <OnboardingLayout
      emblem={<IconTile name="person-outline" size={96} />}
      title={t("name.title")}
      lead={t("name.lead")}
      endnote={<TextLink label={t("profile.signOut")} onPress={account.signOut} />}
    >
      <Card>
        <NameForm submitLabel={t("action.continue")} />
      </Card>
    </OnboardingLayout>
  );
}
