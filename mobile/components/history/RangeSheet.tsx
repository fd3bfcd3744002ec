import { max, min } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, DateField, Sheet } from "@/components/ui";

export interface DateRange {
  from: Date;
  to: Date;
}

interface RangeSheetProps {
  initial: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initial, onApply, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initial);

  function apply() {
    onClose();
    onApply(range);
  }

  return (
    <Sheet title={t("history.dateRange")} onClose={onClose}>
      {/* Each end pushes the other along, so the range can never end before it starts. */}
      <DateField
        label={t("history.from")}
        value={range.from}
        onChange={(from) => setRange({ from, to: max([from, range.to]) })}
      />
      <DateField
        label={t("history.to")}
        value={range.to}
        onChange={(to) => setRange({ from: min([range.from, to]), to })}
      />
      <Button label={t("history.apply")} onPress={apply} />
    </Sheet>
  );
}
