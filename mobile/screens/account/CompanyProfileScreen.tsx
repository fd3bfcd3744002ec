import { companyDetailsSchema, type CompanyDetails } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LetterheadPreview, LogoField, StoreFields, useLogoChoice } from "@/components/locations";
import {
  Body,
  Card,
  Header,
  Screen,
  SectionTitle,
  showSuccess,
  SubmitButton,
  useLeaveGuard,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useLocation } from "@/hooks/useSession";
import type { ScreenProps } from "@/constants/routes";

export function CompanyProfileScreen({ navigation }: ScreenProps<"CompanyProfile">) {
  const { t } = useTranslation();
  const { api, account } = useServices();
  const location = useLocation();
  const { id, name, address, phone, logoPath } = location.company;
  const logo = useLogoChoice(logoPath);
  const saving = useMutation({
    async mutationFn(details: CompanyDetails) {
      await api.changeCompany(id, {
        ...details,
        logo: logo.formPart(),
        removeLogo: logo.isRemoved,
      });
      await account.refresh();
    },
    onSuccess: () => showSuccess(t("company.saved")),
  });
  const form = useServerForm({
    schema: companyDetailsSchema,
    initial: { companyName: name, address, phone },
    send: (details) => saving.mutateAsync(details).then(navigation.goBack),
  });
  const typed = useWatch({ control: form.control });
  const leaveSheet = useLeaveGuard((form.isDirty || logo.isChanged) && !form.isSubmitting);

  return (
    <Screen footer={<SubmitButton form={form} label={t("action.save")} />}>
      <Header title={t("company.title")} subtitle={t("company.subtitle")} />
      <Body>
        <LetterheadPreview
          company={{ ...typed, name: typed.companyName }}
          store={location}
          logo={logo.address}
        />
        <SectionTitle title={t("company.details")} />
        <Card>
          <StoreFields form={form} names={["companyName", "address", "phone"]} />
          <LogoField logo={logo} />
        </Card>
      </Body>
      {leaveSheet}
    </Screen>
  );
}
