import { useTranslation } from "react-i18next";
import { Rejection, REQUEST_LOOKS, RequestBadge } from "@/components/locations";
import { Button, Icon, Row, SectionTitle, Sheet, Stack } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useOwnRequests } from "@/hooks/useOwnRequests";
import { useLocation, useSession } from "@/hooks/useSession";
import { useStack } from "@/hooks/useStack";

export function LocationMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const stack = useStack();
  const current = useLocation();
  const { locations } = useSession();
  const { unsettled } = useOwnRequests();
  const closeAnd = (then: () => unknown) => () => {
    onClose();
    return then();
  };

  return (
    <Sheet title={t("home.locations")} onClose={onClose}>
      {locations.map(({ id, name, address }) => (
        <Row
          key={id}
          icon="storefront-outline"
          title={name}
          detail={address}
          trailing={
            id === current.id ? (
              <Icon name="checkmark-circle" color="primary" size={24} />
            ) : undefined
          }
          onPress={closeAnd(() => account.switchLocation(id))}
        />
      ))}
      {unsettled.length > 0 && <SectionTitle title={t("request.yours")} />}
      {unsettled.map((request) => (
        <Stack key={request.id} role="group" aria-label={request.name}>
          <Row
            icon={REQUEST_LOOKS[request.status].icon}
            tone="quiet"
            title={request.name}
            detail={request.address}
            badge={<RequestBadge status={request.status} />}
          />
          <Rejection
            request={request}
            onResubmit={closeAnd(() => stack.navigate("LocationRequest", { rejected: request }))}
          />
        </Stack>
      ))}
      <Button
        variant="soft"
        icon="add"
        label={t("home.requestLocation")}
        onPress={closeAnd(() => stack.navigate("LocationRequest", {}))}
      />
    </Sheet>
  );
}
