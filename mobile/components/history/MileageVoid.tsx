import { formatMileage, LIMITS, toInstant, voidRequestSchema } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  FormField,
  Notice,
  Row,
  Sheet,
  showSuccess,
  SubmitButton,
  Text,
  useConfirm,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { mileageVoidMutation } from "@/hooks/queries/inspections";
import { useServerForm } from "@/hooks/useServerForm";
import { dayAndTimeText } from "@/locales/wording";
import type { InspectionListItem } from "@/services/history";

interface Props {
  inspection: InspectionListItem;
}

/** Who voided the mileage, when and why. */
export function VoidNotice({ inspection: { mileageVoid } }: Props) {
  const { t } = useTranslation();
  if (!mileageVoid) return null;
  const { voidedByName: name, voidedAt, reason } = mileageVoid;
  const time = dayAndTimeText(toInstant(new Date(voidedAt)));
  return <Notice icon="ban-outline" text={t("voiding.notice", { name, time, reason })} />;
}

/** A manager's way to void a mistyped mileage, or to undo that. */
export function VoidAction({ inspection }: Props) {
  const { mutateAsync } = useMutation(mileageVoidMutation(useServices(), inspection));
  if (inspection.mileage === null) return null;
  const mileage = formatMileage(inspection.mileage);
  return inspection.mileageVoid ? (
    <UndoVoid mileage={mileage} onUndo={() => mutateAsync(null)} />
  ) : (
    <VoidMileage mileage={mileage} onVoid={mutateAsync} />
  );
}

function VoidMileage(props: { mileage: string; onVoid: (reason: string) => Promise<unknown> }) {
  const { mileage, onVoid } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const form = useServerForm({
    schema: voidRequestSchema,
    initial: { reason: "" },
    send: ({ reason }) => onVoid(reason).then(() => showSuccess(t("voiding.done"))),
  });

  return (
    <>
      <Row
        icon="ban-outline"
        tone="warning"
        title={t("voiding.action")}
        detail={t("voiding.about")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("voiding.title", { mileage })} onClose={close}>
          <Text color="quiet">{t("voiding.body")}</Text>
          <FormField
            form={form}
            name="reason"
            label={t("voiding.reason")}
            placeholder={t("voiding.reasonExample")}
            maxLength={LIMITS.noteLength}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label={t("voiding.confirm")} />
          <Button variant="plain" label={t("action.cancel")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

function UndoVoid({ mileage, onUndo }: { mileage: string; onUndo: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const { ask, sheet } = useConfirm();
  const question = {
    title: t("voiding.undoTitle", { mileage }),
    body: t("voiding.undoBody"),
    confirmLabel: t("voiding.undoConfirm"),
    isHarmless: true,
    onConfirm: () => onUndo().then(() => showSuccess(t("voiding.undone"))),
  };
  return (
    <>
      <Row
        icon="arrow-undo-outline"
        tone="warning"
        title={t("voiding.undo")}
        onPress={() => ask(question)}
      />
      {sheet}
    </>
  );
}
