import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Inline, Row } from "@/components/ui";
import { Pin, type NumberedPin } from "./Pin";

export function DamageRow({ pin, children }: { pin: NumberedPin; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Pin {...pin} />}
      title={t(`damage.${pin.type}`)}
      detail={pin.note ?? undefined}
      trailing={
        <Inline>
          {pin.isNew && <Badge tone="error" text={t("damage.new")} />}
          {children}
        </Inline>
      }
    />
  );
}
