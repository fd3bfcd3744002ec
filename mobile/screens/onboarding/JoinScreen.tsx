import { redemptionSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Card, FormField, OnboardingLayout, SubmitButton, TextLink } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { CODE_TYPE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";

export function JoinScreen({ navigation }: ScreenProps<"Join">) {
  const { t } = useTranslation();
  const { account } = useServices();
  const form = useServerForm({
    schema: redemptionSchema,
    initial: { code: "" },
    send: ({ code }) => account.join(code).then(account.refresh),
    fieldErrorFor({ problem }) {
      if (problem?.code === "location_full") return t("join.full");
      if (problem?.code === "not_found") return t("join.unknown");
    },
  });

  return (
    <OnboardingLayout
      icon="ticket-outline"
      title={t("join.title")}
      lead={t("join.lead")}
      endnote={<TextLink label={t("action.back")} onPress={navigation.goBack} />}
    >
      <Card>
        <FormField
          form={form}
          name="code"
          label={t("join.code")}
          placeholder={t("join.placeholder")}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          style={CODE_TYPE}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t("join.submit")} />
      </Card>
    </OnboardingLayout>
  );
}
