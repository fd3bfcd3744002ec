import type { CompanyDetails } from "@onceover/core";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StoredImage } from "@/components/photos";
import { Card, Gradient, Inline, layout, Text } from "@/components/ui";
import { SchemeContext } from "@/contexts/ThemeContext";
import { joined } from "@/locales/wording";
import type { LogoChoice } from "./LogoField";

/** The top of a report with what is typed so far, on white paper in either theme. */
export function LetterheadPreview({
  control,
  logo,
}: {
  control: Control<CompanyDetails>;
  logo: LogoChoice;
}) {
  const { t } = useTranslation();
  const { companyName, address, phone } = useWatch({ control });
  return (
    <SchemeContext value="light">
      <Card role="group" aria-label={t("company.preview")}>
        <Inline gap={12}>
          {logo.address && <StoredImage {...logo.address} label="" style={styles.logo} />}
          <View style={layout.fill}>
            <Text variant="heading">{companyName}</Text>
            <Text variant="caption" color="quiet">
              {joined(address, phone)}
            </Text>
          </View>
        </Inline>
        <Gradient style={styles.rule} />
        <Text variant="caption" color="quiet">
          {t("report.title")}
        </Text>
      </Card>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56 },
  rule: { height: 4, borderRadius: 2 },
});
