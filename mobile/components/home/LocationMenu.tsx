import { useTranslation } from "react-i18next";
import { RequestBadge } from "@/components/locations";
import { Button, Icon, Row, Sheet } from "@/components/ui";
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
      {unsettled.map((request) => (
        <Row
          key={request.id}
          icon="hourglass-outline"
          tone="secondary"
          title={request.name}
          detail={request.reason ?? request.address}
          trailing={<RequestBadge status={request.status} />}
          onPress={
            request.status === "rejected"
              ? closeAnd(() => stack.navigate("LocationRequest", { rejected: request }))
              : undefined
          }
        />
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
