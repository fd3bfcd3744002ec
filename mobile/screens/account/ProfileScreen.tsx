import { useTranslation } from "react-i18next";
import { IdentityCard, SignOutCard, ThemeChoice, useOpenLegalPage } from "@/components/account";
import { Body, Card, Header, Row, Screen, SectionTitle } from "@/components/ui";
import { useSession, useUser } from "@/hooks/useSession";
import { useShareDiagnostics } from "@/hooks/useShareDiagnostics";
import type { ScreenProps } from "@/constants/routes";
import { currentLocation } from "@/stores/session";

export function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const shareDiagnostics = useShareDiagnostics();
  const location = currentLocation(useSession());
  const isManager = useUser().role === "manager";

  return (
    <Screen>
      <Header title={t("profile.title")} subtitle={location?.name} />
      <Body>
        <IdentityCard />
        {location && (
          <Card>
            {isManager && (
              <>
                <Row
                  icon="people-outline"
                  title={t("team.title")}
                  detail={t("team.subtitle")}
                  onPress={() => navigation.navigate("Team")}
                />
                <Row
                  icon="storefront-outline"
                  tone="warning"
                  title={t("store.title")}
                  detail={t("store.subtitle")}
                  onPress={() => navigation.navigate("StoreDetails")}
                />
                <Row
                  icon="business-outline"
                  tone="secondary"
                  title={t("company.title")}
                  detail={t("company.subtitle")}
                  onPress={() => navigation.navigate("CompanyProfile")}
                />
              </>
            )}
            <Row
              icon="cloud-upload-outline"
              tone="success"
              title={t("uploads.title")}
              detail={t("uploads.subtitle")}
              onPress={() => navigation.navigate("Uploads")}
            />
          </Card>
        )}
        <SectionTitle title={t("profile.appearance")} />
        <ThemeChoice />
        <SectionTitle title={t("profile.about")} />
        <Card>
          <Row
            icon="shield-checkmark-outline"
            title={t("legal.privacy")}
            onPress={() => openLegalPage("privacy")}
          />
          <Row
            icon="document-text-outline"
            tone="secondary"
            title={t("legal.terms")}
            onPress={() => openLegalPage("terms")}
          />
          <Row
            icon="pulse-outline"
            tone="success"
            title={t("diagnostics.share")}
            detail={t("diagnostics.about")}
            onPress={shareDiagnostics}
          />
        </Card>
        <SignOutCard />
      </Body>
    </Screen>
  );
}
