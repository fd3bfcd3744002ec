import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Inline, layout, TextLink } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";

export function useOpenLegalPage() {
  const { apiUrl } = useServices().device;
  return (page: "privacy" | "terms") => Linking.openURL(`${apiUrl}/${page}`);
}

export function LegalLinks() {
  const { t } = useTranslation();
  const open = useOpenLegalPage();
  return (
    <Inline gap={20} style={layout.centered}>
      <TextLink small role="link" label={t("legal.privacy")} onPress={() => open("privacy")} />
      <TextLink small role="link" label={t("legal.terms")} onPress={() => open("terms")} />
    </Inline>
  );
}
