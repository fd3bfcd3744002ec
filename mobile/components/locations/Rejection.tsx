import type { LocationRequest } from "@onceover/core";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, Inline, layout, Notice } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { errorMessage } from "@/services/errors";

interface RejectionProps {
  request: LocationRequest;
  onResubmit: () => unknown;
}

/** Why a request was turned down, and the two ways on. Nothing for any other request. */
export function Rejection({ request: { id, reason }, onResubmit }: RejectionProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const dismissal = useMutation({ mutationFn: () => api.dismissRequest(id) });
  if (reason === null) return null;
  return (
    <>
      <Notice tone="error" icon="chatbox-outline" text={reason} />
      {dismissal.error && (
        <Notice icon="cloud-offline-outline" text={errorMessage(dismissal.error)} />
      )}
      <Inline>
        <Button
          variant="soft"
          label={t("action.dismiss")}
          isBusy={dismissal.isPending}
          onPress={() => dismissal.mutate()}
          style={layout.fill}
        />
        <Button label={t("request.resubmit")} onPress={onResubmit} style={layout.fill} />
      </Inline>
    </>
  );
}
