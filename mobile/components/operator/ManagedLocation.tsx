import {
  emailSchema,
  LIMITS,
  trialDaysLeft,
  type Location,
  type LocationChange,
} from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { StoreCard, TrialBadge } from "@/components/locations";
import {
  Chip,
  Fact,
  FormField,
  Inline,
  layout,
  Sheet,
  showSuccess,
  SubmitButton,
  Text,
  useConfirm,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { useServerNow } from "@/hooks/useSession";
import { joined } from "@/locales/wording";
import { TrialSheet } from "./TrialSheet";

const managerSchema = z.object({ managerEmail: emailSchema });

export function ManagedLocation({ location }: { location: Location }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const now = useServerNow();
  const { ask, sheet } = useConfirm();
  const [editing, setEditing] = useState<"trial" | "manager">();
  const close = () => setEditing(undefined);
  const { id, name, manager, trialEndsAt } = location;

  const { mutateAsync: change } = useMutation({
    mutationFn: (fields: LocationChange) => api.changeLocation(id, fields),
    onSuccess: () => showSuccess(t("operator.changed", { name })),
  });
  const suspend = () =>
    ask({
      title: t("operator.suspendTitle", { name }),
      body: t("operator.suspendBody"),
      confirmLabel: t("operator.suspendConfirm"),
      onConfirm: () => change({ status: "suspended" }),
    });

  return (
    <StoreCard store={{ ...location, companyName: location.company.name }}>
      <Fact
        icon="person-outline"
        text={manager ? joined(manager.displayName, manager.email) : t("operator.noManager")}
      />
      <Inline style={[layout.spread, layout.wrap]}>
        <Fact
          icon="people-outline"
          text={t("team.seats", { taken: location.memberCount, seats: LIMITS.seats })}
        />
        <TrialBadge location={location} />
      </Inline>
      <Inline gap={6} style={layout.wrap}>
        <Chip kind="action" label={t("operator.moveTrial")} onPress={() => setEditing("trial")} />
        <Chip
          kind="action"
          label={t("operator.nameManager")}
          onPress={() => setEditing("manager")}
        />
        {location.status === "suspended" ? (
          <Chip
            kind="action"
            label={t("operator.reactivate")}
            onPress={() => change({ status: "active" })}
          />
        ) : (
          <Chip kind="action" label={t("operator.suspend")} onPress={suspend} />
        )}
      </Inline>
      {editing === "trial" && (
        <TrialSheet
          title={t("operator.trialTitle", { name })}
          submitLabel={t("action.save")}
          firstDays={trialEndsAt ? trialDaysLeft(trialEndsAt, now) : undefined}
          onSubmit={(endsAt) => change({ trialEndsAt: endsAt })}
          onClose={close}
        />
      )}
      {editing === "manager" && <ManagerSheet onSubmit={change} onClose={close} />}
      {sheet}
    </StoreCard>
  );
}

interface ManagerSheetProps {
  onSubmit: (change: LocationChange) => Promise<unknown>;
  onClose: () => void;
}

function ManagerSheet({ onSubmit, onClose }: ManagerSheetProps) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: managerSchema,
    initial: { managerEmail: "" },
    send: (change) => onSubmit(change).then(onClose),
  });
  return (
    <Sheet title={t("operator.managerTitle")} onClose={onClose}>
      <Text color="quiet">{t("operator.managerBody")}</Text>
      <FormField
        form={form}
        name="managerEmail"
        label={t("operator.managerEmail")}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("action.save")} />
    </Sheet>
  );
}
