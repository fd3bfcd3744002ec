import { useTranslation } from "react-i18next";
import { NameForm } from "@/components/account";
import { OnboardingLayout, Card, TextLink } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";

export function NameScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <OnboardingLayout
      icon="person-outline"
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
