import type { Location } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StoredImage } from "@/components/photos";
import { Card, Gradient, Inline, layout, SectionTitle, Text } from "@/components/ui";
import { SchemeContext } from "@/contexts/ThemeContext";
import type { LogoChoice } from "./LogoField";

type Details = Partial<Pick<Location, "name" | "address" | "phone">>;

interface LetterheadPreviewProps {
  company: Details;
  store: Details;
  logo: LogoChoice["address"];
}

const Line = ({ text }: { text?: string }) => (
  <Text variant="caption" color="quiet">
    {text}
  </Text>
);

/** The top of a report with what is typed so far, on white paper in either theme. */
export function LetterheadPreview({ company, store, logo }: LetterheadPreviewProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("company.preview")} />
      <SchemeContext value="light">
        <Card role="group" aria-label={t("company.preview")}>
          <Inline gap={12}>
            {logo && <StoredImage {...logo} label="" style={styles.logo} />}
            <View style={layout.fill}>
              <Text variant="heading">{company.name}</Text>
              <Line text={company.address} />
              <Line text={company.phone} />
            </View>
          </Inline>
          <Gradient style={styles.rule} />
          <View>
            <Line text={t("report.location")} />
            <Text variant="strong">{store.name}</Text>
            <Line text={store.address} />
            {store.phone !== company.phone && <Line text={store.phone} />}
          </View>
        </Card>
      </SchemeContext>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56 },
  rule: { height: 4, borderRadius: 2 },
});
