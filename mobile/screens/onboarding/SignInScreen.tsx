import { codeRequestSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { LapsedNotice, LegalLinks } from "@/components/account";
import { OnboardingLayout, Card, FormField, SubmitButton, Text } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import type { ScreenProps } from "@/constants/routes";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useServerForm({
    schema: codeRequestSchema,
    initial: { email: "" },
    send: ({ email }) => api.requestCode(email).then(() => navigation.navigate("Code", { email })),
  });

  return (
    <OnboardingLayout
      isBrand
      title={t("app.name")}
      lead={t("app.tagline")}
      endnote={<LegalLinks />}
    >
      <LapsedNotice />
      <Card>
        <FormField
          form={form}
          name="email"
          label={t("signIn.email")}
          icon="mail-outline"
          placeholder={t("signIn.emailPlaceholder")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t("signIn.send")} />
        <Text variant="caption" color="quiet" centered>
          {t("signIn.noPassword")}
        </Text>
      </Card>
    </OnboardingLayout>
  );
}
