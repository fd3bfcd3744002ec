import { toInstant, trialDaysLeft, trialEndIn } from "@onceover/core";
import { addDays, differenceInCalendarDays } from "date-fns";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Chip, DateField, Inline, layout, Sheet, SubmitButton, Text } from "@/components/ui";
import { useServerForm } from "@/hooks/useServerForm";
import { useServerNow } from "@/hooks/useSession";
import { dayAndTimeText } from "@/locales/wording";

const USUAL_LENGTHS = [14, 30, 90] as const;
const trialSchema = z.object({ days: z.int() });

interface TrialSheetProps {
  title: string;
  submitLabel: string;
  /** Where the date starts, unless it has passed. */
  currentEnd?: string | null;
  onSubmit: (trialEndsAt: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the day on which a trial ends. */
export function TrialSheet({ title, submitLabel, currentEnd, onSubmit, onClose }: TrialSheetProps) {
  const now = useServerNow();
  const isRunning = currentEnd && trialDaysLeft(currentEnd, now) > 0;
  const form = useServerForm({
    schema: trialSchema,
    initial: { days: isRunning ? differenceInCalendarDays(currentEnd, now) : USUAL_LENGTHS[0] },
    send: ({ days }) => onSubmit(trialEndIn(days, now).toISOString()).then(onClose),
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
      <Text variant="caption" color="quiet">
        {t("operator.trialLastsUntil", { time: dayAndTimeText(toInstant(trialEndIn(days, now))) })}
      </Text>
    </>
  );
}
