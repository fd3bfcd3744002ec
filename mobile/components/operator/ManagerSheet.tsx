import { emailSchema, LIMITS, type LocationChange } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, FormField, Inset, Sheet, SubmitButton, Text } from "@/components/ui";
import { useServerForm } from "@/hooks/useServerForm";

const managerSchema = z.object({ managerEmail: emailSchema });

interface ManagerSheetProps {
  storeName: string;
  onSubmit: (change: LocationChange) => Promise<unknown>;
  onClose: () => void;
}

/** Takes an address, and shows it once more before it gets a seat. */
export function ManagerSheet({ storeName, onSubmit, onClose }: ManagerSheetProps) {
  const { t } = useTranslation();
  const [toConfirm, setToConfirm] = useState<string>();
  const form = useServerForm({
    schema: managerSchema,
    initial: { managerEmail: "" },
    async send(change) {
      if (toConfirm) await onSubmit(change).then(onClose);
      else setToConfirm(change.managerEmail);
    },
  });
  return (
    <Sheet
      title={t(toConfirm ? "operator.checkManagerTitle" : "operator.managerTitle")}
      onClose={onClose}
    >
      <Text color="quiet">
        {t("operator.managerBody", { name: storeName, seats: LIMITS.seats })}
      </Text>
      {toConfirm ? (
        <>
          <Inset>
            <Text variant="strong" centered>
              {toConfirm}
            </Text>
          </Inset>
          <SubmitButton form={form} label={t("operator.managerConfirm")} />
          <Button
            variant="plain"
            label={t("operator.changeEmail")}
            onPress={() => setToConfirm(undefined)}
          />
        </>
      ) : (
        <>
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
          <SubmitButton form={form} label={t("action.continue")} />
        </>
      )}
    </Sheet>
  );
}
