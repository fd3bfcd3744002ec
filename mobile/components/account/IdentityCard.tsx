import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, IconButton, Row, Sheet } from "@/components/ui";
import { useUser } from "@/hooks/useSession";
import { joined } from "@/locales/wording";
import { NameForm } from "./NameForm";

export function IdentityCard() {
  const { t } = useTranslation();
  const { displayName, email, role } = useUser();
  const [isRenaming, setIsRenaming] = useState(false);
  const close = () => setIsRenaming(false);
  const name = displayName || t(`role.${role}`);
  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={joined(displayName && t(`role.${role}`), email)}
        trailing={
          <IconButton
            icon="pencil"
            tone="primary"
            label={t("profile.rename")}
            onPress={() => setIsRenaming(true)}
          />
        }
      />
      {isRenaming && (
        <Sheet title={t("profile.rename")} onClose={close}>
          <NameForm submitLabel={t("action.save")} onSaved={close} />
        </Sheet>
      )}
    </Card>
  );
}
