import { trialDaysLeft, type Location, type LocationRequest } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui";
import { useServerNow } from "@/hooks/useSession";

export const REQUEST_LOOKS = {
  pending: { icon: "hourglass-outline", tone: "warning" },
  approved: { icon: "checkmark-circle-outline", tone: "success" },
  rejected: { icon: "close-circle-outline", tone: "error" },
} as const;

export function RequestBadge({ status }: Pick<LocationRequest, "status">) {
  const { t } = useTranslation();
  return <Badge tone={REQUEST_LOOKS[status].tone} text={t(`request.status.${status}`)} />;
}

export function TrialBadge({
  location: { status, trialEndsAt },
  isOnGradient,
}: {
  location: Location;
  isOnGradient?: boolean;
}) {
  const { t } = useTranslation();
  const now = useServerNow();
  const toned = (tone: "primary" | "error") => (isOnGradient ? "onBrand" : tone);
  if (status === "suspended")
    return <Badge icon="pause-circle-outline" tone={toned("error")} text={t("trial.suspended")} />;
  if (trialEndsAt === null) return null;
  const count = trialDaysLeft(trialEndsAt, now);
  return (
    <Badge
      icon="time-outline"
      tone={toned(count > 0 ? "primary" : "error")}
      text={t("trial.left", { count })}
    />
  );
}
