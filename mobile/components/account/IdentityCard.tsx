import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PersonRow } from "@/components/team";
import { Card, IconButton, Sheet } from "@/components/ui";
import { useUser } from "@/hooks/useSession";
import { NameForm } from "./NameForm";

export function IdentityCard() {
  const { t } = useTranslation();
  const user = useUser();
  const [isRenaming, setIsRenaming] = useState(false);
  const close = () => setIsRenaming(false);
  // An operator is never asked for a name.
  const displayName = user.displayName || user.email.replace(/@.*/, "");
  return (
    <Card>
      <PersonRow
        person={{ ...user, displayName }}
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
