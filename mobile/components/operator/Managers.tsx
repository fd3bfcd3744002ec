import type { Location } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { PersonRow } from "@/components/team";
import { Fact, IconButton, showSuccess, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";

/** A location's managers, any of whom the operator can remove. */
export function Managers({ location: { id, name, managers } }: { location: Location }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { ask, sheet } = useConfirm();
  const removal = useMutation({
    mutationFn: (userId: string) => api.removeManager(id, userId),
    onSuccess: () => showSuccess(t("operator.changed", { name })),
  });
  const askToRemove = (manager: Location["managers"][number]) =>
    ask({
      title: t("team.removeTitle", { name: manager.email }),
      body: t(
        managers.length > 1 ? "operator.removeManagerBody" : "operator.removeLastManagerBody",
        { name },
      ),
      confirmLabel: t("operator.removeManagerConfirm"),
      onConfirm: () => removal.mutateAsync(manager.id),
    });

  return (
    <>
      {managers.length === 0 && <Fact icon="person-outline" text={t("operator.noManager")} />}
      {managers.map((manager) => (
        <PersonRow
          key={manager.id}
          person={{ ...manager, role: "manager" }}
          trailing={
            <IconButton
              icon="person-remove-outline"
              tone="quiet"
              label={t("team.remove", { name: manager.email })}
              onPress={() => askToRemove(manager)}
            />
          }
        />
      ))}
      {sheet}
    </>
  );
}
