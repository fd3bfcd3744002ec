import { redemptionSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Body, Card, FormField, Header, Row, Screen, SubmitButton } from "@/components/ui";
import { CODE_TYPE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";

export function JoinScreen() {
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
    <Screen footer={<SubmitButton form={form} label={t("join.submit")} />}>
      <Header title={t("join.title")} />
      <Body>
        <Card>
          <Row icon="ticket-outline" title={t("join.leadTitle")} detail={t("join.lead")} />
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
        </Card>
      </Body>
    </Screen>
  );
}
