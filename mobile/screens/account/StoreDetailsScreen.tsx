import { locationDetailsSchema, type LocationChange } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LetterheadPreview, StoreFields } from "@/components/locations";
import {
  Body,
  Card,
  Header,
  Screen,
  showSuccess,
  SubmitButton,
  Text,
  Toggle,
  useLeaveGuard,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useLocation } from "@/hooks/useSession";

export function StoreDetailsScreen({ navigation }: ScreenProps<"StoreDetails">) {
  const { t } = useTranslation();
  const { api, account, imageSources } = useServices();
  const { id, name, address, phone, company } = useLocation();
  // A company starts with its first store's address and phone, and so with any typo in them.
  const [isCompanyContact, setIsCompanyContact] = useState(
    company.address === address && company.phone === phone,
  );
  const saving = useMutation({
    async mutationFn({ name, ...contact }: LocationChange) {
      await api.changeLocation(id, { name, ...contact });
      if (isCompanyContact) await api.changeCompany(company.id, contact);
      await account.refresh();
    },
    onSuccess: () => showSuccess(t("store.saved")),
  });
  const form = useServerForm({
    schema: locationDetailsSchema,
    initial: { name, address, phone },
    send: (details) => saving.mutateAsync(details).then(navigation.goBack),
  });
  const typed = useWatch({ control: form.control });
  const leaveSheet = useLeaveGuard(form.isDirty && !form.isSubmitting);

  return (
    <Screen footer={<SubmitButton form={form} label={t("action.save")} />}>
      <Header title={t("store.title")} subtitle={company.name} />
      <Body>
        <Text color="quiet">{t("store.lead")}</Text>
        <Card>
          <StoreFields form={form} names={["name", "address", "phone"]} />
          <Toggle
            label={t("store.isCompanyContact")}
            isOn={isCompanyContact}
            onChange={setIsCompanyContact}
          />
        </Card>
        <LetterheadPreview
          company={isCompanyContact ? { ...typed, name: company.name } : company}
          store={typed}
          logo={company.logoPath ? imageSources.logo(company.logoPath) : null}
        />
      </Body>
      {leaveSheet}
    </Screen>
  );
}
