import { addDays, differenceInCalendarDays } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Chip, DateField, Inline, layout, Sheet, SubmitButton } from "@/components/ui";
import { useServerForm } from "@/hooks/useServerForm";
import { useServerNow } from "@/hooks/useSession";

const USUAL_LENGTHS = [14, 30, 90];
const trialSchema = z.object({ days: z.int() });

interface TrialSheetProps {
  title: string;
  submitLabel: string;
  firstDays?: number;
  onSubmit: (trialEndsAt: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the day on which a trial ends. */
export function TrialSheet({
  title,
  submitLabel,
  firstDays = 14,
  onSubmit,
  onClose,
}: TrialSheetProps) {
  const now = useServerNow();
  const form = useServerForm({
    schema: trialSchema,
    initial: { days: firstDays },
    // Whole days from now, so that a change of clocks on the way cannot round 14 up to 15.
    send: ({ days }) =>
      onSubmit(new Date(now.getTime() + days * millisecondsInDay).toISOString()).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TrialField control={form.control} now={now} />
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}

function TrialField({ control, now }: { control: Control<{ days: number }>; now: Date }) {
  const { t } = useTranslation();
  const { value: days, onChange } = useController({ control, name: "days" }).field;
  return (
    <>
      <DateField
        label={t("operator.trialEnds")}
        value={addDays(now, days)}
        earliest={now}
        onChange={(date) => onChange(differenceInCalendarDays(date, now))}
      />
      <Inline role="radiogroup" aria-label={t("operator.trialLength")} style={layout.wrap}>
        {USUAL_LENGTHS.map((count) => (
          <Chip
            key={count}
            label={t("operator.days", { count })}
            isOn={count === days}
            onPress={() => onChange(count)}
          />
        ))}
      </Inline>
    </>
  );
}
