import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  /** Most questions guard something that cannot be undone; this one does not. */
  isHarmless?: boolean;
  onConfirm: () => unknown;
}

/** Asks first. Render `sheet` in place of an open sheet: nested ones freeze iOS. */
export function useConfirm() {
  const { t } = useTranslation();
  const [question, ask] = useState<Question | null>(null);
  const close = () => ask(null);

  const sheet = question && (
    <Sheet title={question.title} onClose={close}>
      <Text color="quiet">{question.body}</Text>
      <Button
        label={question.confirmLabel}
        variant={question.isHarmless ? "main" : "soft"}
        tone="error"
        onPress={() => {
          close();
          return question.onConfirm();
        }}
      />
      <Button variant="plain" label={t("action.cancel")} onPress={close} />
    </Sheet>
  );

  return { ask, sheet };
}
