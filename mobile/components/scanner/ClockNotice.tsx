import { isClockWrong } from "@onceover/core";
import { formatDistanceStrict } from "date-fns";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useSession } from "@/hooks/useSession";

export function ClockNotice() {
  const { t } = useTranslation();
  const { clockCorrectionMs } = useSession();
  const amount = formatDistanceStrict(0, clockCorrectionMs);
  return (
    isClockWrong(clockCorrectionMs) && (
      <Notice
        icon="time-outline"
        text={t(clockCorrectionMs > 0 ? "scanner.clockSlow" : "scanner.clockFast", { amount })}
      />
    )
  );
}
