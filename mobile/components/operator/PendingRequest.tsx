import { rejectionSchema, toInstant, type LocationRequest } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RequestBadge, StoreCard } from "@/components/locations";
import {
  Button,
  Fact,
  FormField,
  Inline,
  layout,
  Sheet,
  showSuccess,
  SubmitButton,
  Text,
} from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useServerForm } from "@/hooks/useServerForm";
import { dayAndTimeText, joined } from "@/locales/wording";
import { TrialSheet } from "./TrialSheet";

export function PendingRequest({ request }: { request: LocationRequest }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const [answer, setAnswer] = useState<"approve" | "reject">();
  const close = () => setAnswer(undefined);
  const { id, name, requester } = request;
  const approval = useMutation({
    mutationFn: (trialEndsAt: string) => api.approveRequest(id, trialEndsAt),
    onSuccess: () => showSuccess(t("operator.approved", { name })),
  });

  return (
    <StoreCard store={request} badge={<RequestBadge status={request.status} />}>
      <Fact icon="person-outline" text={joined(requester.displayName, requester.email)} />
      <Fact icon="time-outline" text={dayAndTimeText(toInstant(new Date(request.createdAt)))} />
      <Inline>
        <Button
          variant="soft"
          tone="error"
          label={t("operator.reject")}
          onPress={() => setAnswer("reject")}
          style={layout.fill}
        />
        <Button
          label={t("operator.approve")}
          onPress={() => setAnswer("approve")}
          style={layout.fill}
        />
      </Inline>
      {answer === "approve" && (
        <TrialSheet
          title={t("operator.approveTitle", { name })}
          submitLabel={t("operator.approveConfirm")}
          onSubmit={approval.mutateAsync}
          onClose={close}
        />
      )}
      {answer === "reject" && <RejectionSheet request={request} onClose={close} />}
    </StoreCard>
  );
}

function RejectionSheet({
  request: { id, name },
  onClose,
}: {
  request: LocationRequest;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { api } = useServices();
  const rejection = useMutation({
    mutationFn: (reason: string) => api.rejectRequest(id, reason),
    onSuccess: () => showSuccess(t("operator.rejected", { name })),
  });
  const form = useServerForm({
    schema: rejectionSchema,
    initial: { reason: "" },
    send: ({ reason }) => rejection.mutateAsync(reason).then(onClose),
  });
  return (
    <Sheet title={t("operator.rejectTitle", { name })} onClose={onClose}>
      <Text color="quiet">{t("operator.rejectBody")}</Text>
      <FormField
        form={form}
        name="reason"
        label={t("operator.reason")}
        multiline
        numberOfLines={3}
        autoFocus
      />
      <SubmitButton form={form} label={t("operator.rejectConfirm")} />
    </Sheet>
  );
}
