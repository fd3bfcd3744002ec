import { verificationSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import {
  Button,
  OnboardingLayout,
  Card,
  FormField,
  showSuccess,
  SubmitButton,
  TextLink,
} from "@/components/ui";
import { CODE_TYPE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import type { ScreenProps } from "@/constants/routes";
import { codeErrorMessage } from "@/services/errors";

const codeSchema = verificationSchema.pick({ code: true });

export function CodeScreen({
  navigation,
  route: {
    params: { email },
  },
}: ScreenProps<"Code">) {
  const { t } = useTranslation();
  const { api, account } = useServices();
  const form = useServerForm({
    schema: codeSchema,
    initial: { code: "" },
    send: ({ code }) => account.signIn(email, code),
    fieldErrorFor: codeErrorMessage,
  });

  async function resend() {
    await api.requestCode(email);
    form.reset();
    showSuccess(t("signIn.resent"));
  }

  return (
    <OnboardingLayout
      icon="mail-unread-outline"
      title={t("signIn.codeTitle")}
      lead={t("signIn.codeLead", { email })}
      endnote={<TextLink label={t("signIn.otherEmail")} onPress={() => navigation.goBack()} />}
    >
      <Card>
        <FormField
          form={form}
          name="code"
          label={t("signIn.code")}
          placeholder={t("signIn.codePlaceholder")}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={CODE_TYPE}
          onChangeText={(code) => codeSchema.safeParse({ code }).success && form.submit()}
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t("signIn.verify")} />
        <Button variant="plain" label={t("signIn.resend")} onPress={resend} />
      </Card>
    </OnboardingLayout>
  );
}
