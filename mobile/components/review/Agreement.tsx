import { LIMITS } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Button, Field, layout, Sheet, showIfFails, Text, Touchable } from "@/components/ui";
import { useEditDraft } from "@/hooks/useDraft";
import { agreementOf, checkOutAgreement } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

/** The rental agreement's number, as a badge that opens its field. */
export function Agreement({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const edit = useEditDraft(draft);
  const [typed, setTyped] = useState<string>();
  const agreement = agreementOf(draft);
  const offered = checkOutAgreement(draft);

  /** Closing the sheet saves too, so that nothing typed is lost. */
  async function save(typedAgreement = typed) {
    if (typedAgreement !== (agreement ?? "")) await edit({ typedAgreement });
    setTyped(undefined);
  }

  return (
    <>
      <Touchable
        label={agreement ? t("agreement.change", { agreement }) : t("agreement.add")}
        onPress={() => setTyped(agreement ?? "")}
        style={[layout.tallTarget, layout.shrink]}
      >
        <Badge
          tone="secondary"
          icon={agreement ? "document-text-outline" : "add"}
          text={agreement ?? t("agreement.short")}
        />
      </Touchable>
      {typed !== undefined && (
        <Sheet title={t("agreement.title")} onClose={() => showIfFails(save())}>
          <Text color="quiet">{t(offered ? "agreement.leadAfterCheckOut" : "agreement.lead")}</Text>
          <Field
            label={t("agreement.title")}
            hidesLabel
            icon="document-text-outline"
            maxLength={LIMITS.agreementLength}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
            returnKeyType="done"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => showIfFails(save())}
          />
          {offered && offered !== typed && (
            <Button
              variant="soft"
              label={t("agreement.use", { agreement: offered })}
              onPress={() => save(offered)}
            />
          )}
          <Button label={t("action.save")} onPress={() => save()} />
        </Sheet>
      )}
    </>
  );
}
