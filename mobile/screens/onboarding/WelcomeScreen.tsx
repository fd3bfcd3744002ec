import { useTranslation } from "react-i18next";
import { useSignOut } from "@/components/account";
import {
  LocationNotices,
  Rejection,
  REQUEST_LOOKS,
  RequestBadge,
  StoreCard,
} from "@/components/locations";
import {
  Button,
  OnboardingLayout,
  Card,
  Inline,
  layout,
  Notice,
  Row,
  TextLink,
  QueryFallback,
} from "@/components/ui";
import { UnsentNotice } from "@/components/uploads";
import { useOwnRequests } from "@/hooks/useOwnRequests";
import type { ScreenProps } from "@/constants/routes";
import { errorMessage } from "@/services/errors";

/** For a user with no location: the two ways in, or where their requests stand. */
export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const { unsettled, request } = useOwnRequests();
  const { signOut, sheet } = useSignOut();
  const join = () => navigation.navigate("Join");
  const endnote = (
    <Inline gap={24} style={layout.centered}>
      <TextLink label={t("profile.title")} onPress={() => navigation.navigate("Profile")} />
      <TextLink label={t("profile.signOut")} onPress={signOut} />
      {sheet}
    </Inline>
  );

  if (unsettled.length > 0) {
    const state = unsettled.some(({ status }) => status === "pending") ? "pending" : "rejected";
    return (
      <OnboardingLayout
        {...REQUEST_LOOKS[state]}
        title={t(`request.${state}Title`)}
        lead={t(`request.${state}Lead`)}
        endnote={endnote}
      >
        {request.isError && (
          <Notice icon="cloud-offline-outline" text={errorMessage(request.error)} />
        )}
        <LocationNotices />
        {unsettled.map((store) => (
          <StoreCard key={store.id} store={store} badge={<RequestBadge status={store.status} />}>
            <Rejection
              request={store}
              onResubmit={() => navigation.navigate("LocationRequest", { rejected: store })}
            />
          </StoreCard>
        ))}
        <UnsentNotice />
        <Button variant="plain" label={t("join.title")} onPress={join} />
      </OnboardingLayout>
    );
  }

  return (
    <OnboardingLayout
      title={t("welcome.title")}
      lead={t(request.data ? "welcome.lead" : "app.tagline")}
      endnote={endnote}
    >
      <LocationNotices />
      <QueryFallback request={request}>
        <Card>
          <Row
            icon="ticket-outline"
            title={t("join.title")}
            detail={t("welcome.joinDetail")}
            onPress={join}
          />
        </Card>
        <Card>
          <Row
            icon="storefront-outline"
            tone="secondary"
            title={t("welcome.register")}
            detail={t("welcome.registerDetail")}
            onPress={() => navigation.navigate("LocationRequest", {})}
          />
        </Card>
      </QueryFallback>
      <UnsentNotice />
    </OnboardingLayout>
  );
}
