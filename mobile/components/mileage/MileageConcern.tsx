import { formatMileage, LARGE_DIFFERENCE, type MileageComparison } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";

export function MileageConcern({ comparison: { concern } }: { comparison: MileageComparison }) {
  const { t } = useTranslation();
  return (
    concern && (
      <Notice
        icon="warning-outline"
        text={t(`mileage.concern.${concern}`, { limit: formatMileage(LARGE_DIFFERENCE) })}
      />
    )
  );
}
