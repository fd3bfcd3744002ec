import { storeDetailsSchema } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { CompanyFields, LogoField, useLogoChoice } from "@/components/locations";
import {
  Body,
  Card,
  FormField,
  Header,
  Notice,
  Screen,
  showSuccess,
  SubmitButton,
  Text,
  useLeaveGuard,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/constants/routes";
import { currentLocation } from "@/stores/session";

export function LocationRequestScreen({
  navigation,
  route: {
    params: { rejected },
  },
}: ScreenProps<"LocationRequest">) {
  const { t } = useTranslation();
  const { api } = useServices();
  const request = useMutation({
    mutationFn: api.requestLocation,
    onSuccess: () => showSuccess(t("request.sent")),
  });
  const ownCompany = currentLocation(useSession())?.company.name ?? "";
  const {
    name = "",
    companyName = ownCompany,
    address = "",
    phone = "",
    logoPath,
  } = rejected ?? {};
  const logo = useLogoChoice(logoPath);
  const form = useServerForm({
    schema: storeDetailsSchema,
    initial: { name, companyName, address, phone },
    async send(details) {
      const logoFromRequestId = logoPath && !logo.isChanged ? rejected?.id : undefined;
      await request.mutateAsync({ ...details, logo: logo.formPart(), logoFromRequestId });
      navigation.goBack();
    },
  });
  const leaveSheet = useLeaveGuard((form.isDirty || logo.isChanged) && !form.isSubmitting);

  return (
    <Screen footer={<SubmitButton form={form} label={t("request.submit")} />}>
      <Header title={t("request.title")} />
      <Body>
        {rejected?.reason ? (
          <Notice tone="error" icon="chatbox-outline" text={rejected.reason} />
        ) : (
          <Text color="quiet">{t("request.lead")}</Text>
        )}
        <Card>
          <FormField
            form={form}
            name="name"
            label={t("store.name")}
            icon="storefront-outline"
            autoCapitalize="words"
          />
          <CompanyFields form={form} />
          <LogoField logo={logo} />
        </Card>
      </Body>
      {leaveSheet}
    </Screen>
  );
}
