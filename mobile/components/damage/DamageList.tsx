import {
  asKnownDamage,
  groupDamage,
  toInstant,
  type InspectionRecord,
  type KnownDamage,
} from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, SectionTitle, Sheet, Text, TextLink } from "@/components/ui";
import { damageCaveats, damageSummary, damageTitle } from "@/locales/damageWording";
import type { Draft } from "@/stores/draft";
import { DamageDetails } from "./DamageDetails";
import { DamageListRow } from "./DamageListRow";

// More would push the photos off the screen.
const EXISTING_SHOWN_AT_FIRST = 5;

interface DamageListProps {
  inspection: InspectionRecord | Draft;
  /** For a draft: where fresh damage is edited, and how known damage is cleared. */
  onEdit?: (mark: KnownDamage) => void;
  onClear?: (mark: KnownDamage, isCleared: boolean) => Promise<void>;
}

/** An inspection's damage, the new first. */
export function DamageList({ inspection, onEdit, onClear }: DamageListProps) {
  const { t } = useTranslation();
  const [opened, open] = useState<KnownDamage>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { locationId } = inspection;
  const { fresh, cleared } = groupDamage(inspection);
  const known = inspection.existingDamage ?? [];
  const shown = isExpanded ? known : known.slice(0, EXISTING_SHOWN_AT_FIRST);
  const isCleared = ({ id }: KnownDamage) => cleared.some((mark) => mark.id === id);
  const close = () => open(undefined);

  return (
    <Card>
      <SectionTitle title={t("damage.title")}>
        <Text variant="caption" color="quiet">
          {damageSummary(inspection)}
        </Text>
      </SectionTitle>
      {fresh.map((pin) => {
        const mark = asKnownDamage(pin, { completedAt: toInstant(new Date()), ...inspection });
        return (
          <DamageListRow
            key={pin.id}
            isFresh
            mark={mark}
            locationId={locationId}
            badge={pin.isNew ? <Badge tone="error" text={t("damage.new")} /> : undefined}
            onPress={() => (onEdit ?? open)(mark)}
          />
        );
      })}
      {shown.map((mark) => (
        <DamageListRow
          key={mark.id}
          mark={mark}
          locationId={locationId}
          badge={
            isCleared(mark) ? <Badge tone="success" text={t("damage.clearedShort")} /> : undefined
          }
          onPress={() => open(mark)}
        />
      ))}
      {shown.length < known.length && (
        <TextLink
          isInline
          label={t("damage.showAll", { count: known.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {damageCaveats(inspection).map((caveat) => (
        <Text key={caveat} variant="caption" color="quiet">
          {caveat}
        </Text>
      ))}
      {opened && (
        <Sheet title={damageTitle(opened)} onClose={close}>
          <DamageDetails mark={opened} locationId={locationId} />
          {onClear && (
            <Button
              variant="soft"
              icon={isCleared(opened) ? "arrow-undo-outline" : "construct-outline"}
              label={t(isCleared(opened) ? "damage.stillThere" : "damage.cleared")}
              onPress={() => onClear(opened, !isCleared(opened)).finally(close)}
            />
          )}
          <Button variant="plain" label={t("action.done")} onPress={close} />
        </Sheet>
      )}
    </Card>
  );
}
