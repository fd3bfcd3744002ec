import { readsAlike, storeDetailsSchema, type StoreDetails } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LogoField, StoreFields, useLogoChoice } from "@/components/locations";
import {
  Body,
  Card,
  Header,
  Notice,
  Screen,
  showSuccess,
  SubmitButton,
  Text,
  useLeaveGuard,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useSession } from "@/hooks/useSession";
import { currentLocation } from "@/stores/session";

export function LocationRequestScreen({ navigation, route }: ScreenProps<"LocationRequest">) {
  const { t } = useTranslation();
  const { api } = useServices();
  const session = useSession();
  const { rejected } = route.params;
  const logo = useLogoChoice(rejected?.logoPath);
  const companies = session.locations.map(({ company }) => company);
  const ownCompanyNamed = (typed: string) => companies.find(({ name }) => readsAlike(name, typed));

  /** A store joins one of the manager's companies, or starts a new one with its logo. */
  function companyFields(companyName: string) {
    const company = ownCompanyNamed(companyName);
    if (company) return { companyId: company.id };
    return logo.isChanged ? { logo: logo.formPart() } : { logoFromRequestId: rejected?.id };
  }

  const request = useMutation({
    mutationFn: (details: StoreDetails) =>
      api.requestLocation({
        ...details,
        ...companyFields(details.companyName),
        replacesId: rejected?.id,
      }),
    onSuccess: () => showSuccess(t("request.sent")),
  });
  const currentCompany = currentLocation(session)?.company.name ?? "";
  const { name = "", address = "", phone = "", companyName = currentCompany } = rejected ?? {};
  const form = useServerForm({
    schema: storeDetailsSchema,
    initial: { name, address, phone, companyName },
    send: (details) => request.mutateAsync(details).then(navigation.goBack),
  });
  const ownCompany = ownCompanyNamed(useWatch({ control: form.control, name: "companyName" }));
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
          <StoreFields form={form} names={["name", "address", "phone", "companyName"]} />
          {companies.length > 0 && (
            <Text variant="caption" color="quiet">
              {ownCompany
                ? t("request.joinsCompany", { name: ownCompany.name })
                : t("request.startsCompany")}
            </Text>
          )}
          {!ownCompany && <LogoField logo={logo} />}
        </Card>
      </Body>
      {leaveSheet}
    </Screen>
  );
}
