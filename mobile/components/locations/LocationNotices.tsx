import { useTranslation } from "react-i18next";
import { Button, Card, Inline, layout, Row } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useSession } from "@/hooks/useSession";
import { sentences } from "@/locales/accessWording";
import { currentLocation, type LocationNotice } from "@/stores/session";

interface NoticeProps extends LocationNotice {
  /** The name of the location that the phone is at, if any. */
  current: string;
}

/** Tells the user of each location that they have gained or lost, until they answer. */
export function LocationNotices() {
  const session = useSession();
  return session.notices.map((notice) => {
    const NoticeCard = notice.change === "added" ? Added : Lost;
    return (
      <NoticeCard key={notice.id} {...notice} current={currentLocation(session)?.name ?? ""} />
    );
  });
}

function Added({ id, name, current }: NoticeProps) {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <Card role="alert">
      <Row
        icon="storefront-outline"
        tone="success"
        title={t("access.added", { name })}
        detail={t("access.addedBody", { current })}
      />
      <Inline>
        <Button
          variant="plain"
          label={t("access.stay")}
          onPress={() => account.dismissNotice(id)}
          style={layout.fill}
        />
        <Button
          variant="soft"
          label={t("access.switch")}
          onPress={() => account.switchLocation(id)}
          style={layout.fill}
        />
      </Inline>
    </Card>
  );
}

function Lost({ id, name, current }: NoticeProps) {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <Card role="alert">
      <Row
        icon="person-remove-outline"
        tone="warning"
        title={t("access.lost", { name })}
        detail={sentences(t("access.lostBody"), current && t("access.nowAt", { current }))}
      />
      <Button
        variant="soft"
        label={t("access.understood")}
        onPress={() => account.dismissNotice(id)}
      />
    </Card>
  );
}
