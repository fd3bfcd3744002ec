import type { CompanyDetails } from "@onceover/core";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/ui";

const FIELDS = [
  {
    name: "companyName",
    icon: "business-outline",
    autoComplete: "organization",
    autoCapitalize: "words",
  },
  {
    name: "address",
    icon: "location-outline",
    autoComplete: "street-address",
    autoCapitalize: "words",
  },
  { name: "phone", icon: "call-outline", autoComplete: "tel", inputMode: "tel" },
] as const;

export function CompanyFields<Values extends CompanyDetails>({
  form,
}: {
  form: { control: Control<Values> };
}) {
  const { t } = useTranslation();
  return FIELDS.map(({ name, ...props }) => (
    <FormField
      key={name}
      form={form}
      name={name as Path<Values>}
      label={t(`store.${name}`)}
      {...props}
    />
  ));
}
