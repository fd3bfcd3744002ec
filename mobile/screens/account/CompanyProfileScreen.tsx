import { companyDetailsSchema } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { CompanyFields, LetterheadPreview, LogoField, useLogoChoice } from "@/components/locations";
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
  const { id, name, address, phone, logoPath } = useLocation().company;
  const logo = useLogoChoice(logoPath);
  const form = useServerForm({
    schema: companyDetailsSchema,
    initial: { companyName: name, address, phone },
    async send(details) {
      await api.changeCompany(id, {
        ...details,
        logo: logo.formPart(),
        removeLogo: logo.isRemoved,
      });
      await account.refresh();
      showSuccess(t("company.saved"));
      navigation.goBack();
    },
  });
  const leaveSheet = useLeaveGuard((form.isDirty || logo.isChanged) && !form.isSubmitting);

  return (
    <Screen footer={<SubmitButton form={form} label={t("action.save")} />}>
      <Header title={t("company.title")} subtitle={t("company.subtitle")} />
      <Body>
        <SectionTitle title={t("company.preview")} />
        <LetterheadPreview control={form.control} logo={logo} />
        <SectionTitle title={t("company.details")} />
        <Card>
          <CompanyFields form={form} />
          <LogoField logo={logo} />
        </Card>
      </Body>
      {leaveSheet}
    </Screen>
  );
}
