import type { KnownDamage, Vehicle } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DamageDetails, DamageListRow } from "@/components/damage";
import { IconButton, Inline, Text } from "@/components/ui";
import { damageTitle } from "@/locales/damageWording";

/** Takes the place of a sheet's content, since nested sheets freeze iOS. */
export function KnownDamageBrowser({ vehicle, onBack }: { vehicle: Vehicle; onBack: () => void }) {
  const { t } = useTranslation();
  const [opened, open] = useState<KnownDamage>();
  const { knownDamage, locationId } = vehicle;

  return (
    <>
      <Inline gap={12}>
        <IconButton
          icon="arrow-back"
          tone="primary"
          label={t("action.back")}
          onPress={opened ? () => open(undefined) : onBack}
        />
        <Text role="heading" variant="title">
          {opened ? damageTitle(opened) : t("damage.known")}
        </Text>
      </Inline>
      {opened ? (
        <DamageDetails mark={opened} locationId={locationId} />
      ) : (
        knownDamage.map((mark) => (
          <DamageListRow
            key={mark.id}
            mark={mark}
            locationId={locationId}
            onPress={() => open(mark)}
          />
        ))
      )}
    </>
  );
}
