import { LIMITS, type Location, type LocationChange } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StoreCard, TrialBadge } from "@/components/locations";
import { Chip, Fact, Inline, layout, showSuccess, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { Managers } from "./Managers";
import { ManagerSheet } from "./ManagerSheet";
import { TrialSheet } from "./TrialSheet";

export function ManagedLocation({ location }: { location: Location }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { ask, sheet } = useConfirm();
  const [editing, setEditing] = useState<"trial" | "manager">();
  const close = () => setEditing(undefined);
  const { id, name, trialEndsAt } = location;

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
      <Inline style={[layout.spread, layout.wrap]}>
        <Fact
          icon="people-outline"
          text={t("team.seats", { taken: location.memberCount, seats: LIMITS.seats })}
        />
        <TrialBadge location={location} />
      </Inline>
      <Managers location={location} />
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
          currentEnd={trialEndsAt}
          onSubmit={(endsAt) => change({ trialEndsAt: endsAt })}
          onClose={close}
        />
      )}
      {editing === "manager" && <ManagerSheet storeName={name} onSubmit={change} onClose={close} />}
      {sheet}
    </StoreCard>
  );
}
