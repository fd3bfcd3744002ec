import type { StoreDetails } from "@onceover/core";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/ui";

const FIELDS = {
  name: { icon: "storefront-outline", autoCapitalize: "words" },
  companyName: { icon: "business-outline", autoComplete: "organization", autoCapitalize: "words" },
  address: {
    icon: "location-outline",
    autoComplete: "street-address",
    autoCapitalize: "words",
    multiline: true,
    numberOfLines: 3,
    submitBehavior: "blurAndSubmit",
  },
  phone: { icon: "call-outline", autoComplete: "tel", inputMode: "tel" },
} as const;

interface StoreFieldsProps<Values extends Partial<StoreDetails>> {
  form: { control: Control<Values> };
  names: (keyof StoreDetails & Path<Values>)[];
}

export function StoreFields<Values extends Partial<StoreDetails>>({
  form,
  names,
}: StoreFieldsProps<Values>) {
  const { t } = useTranslation();
  const propsOf = (name: keyof StoreDetails) => ({ label: t(`store.${name}`), ...FIELDS[name] });
  return names.map((name) => <FormField key={name} form={form} name={name} {...propsOf(name)} />);
}
