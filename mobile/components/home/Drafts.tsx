import { stepCounter } from "@onceover/core";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDiscard } from "@/components/review";
import { Button, Card, IconButton, layout, Row, Sheet, Text } from "@/components/ui";
import { useDrafts } from "@/hooks/useDraft";
import { t as translate } from "@/locales";
import { dayAndTimeText, inspectionTitle, stepName } from "@/locales/wording";
import { routesForDraft, useResetAboveHome } from "@/hooks/useStack";
import { isStale, nextOpenStep } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

function whereItStopped(draft: Draft): string {
  const step = nextOpenStep(draft);
  return step
    ? translate("draft.stoppedAt", { step: stepCounter(step) ?? stepName(step) })
    : translate("draft.notFinished");
}

/** The location's unfinished inspections. One that is a day old is asked about. */
export function Drafts() {
  const { t } = useTranslation();
  const resetAboveHome = useResetAboveHome();
  const drafts = useDrafts();
  const { discard, sheet } = useDiscard();
  const [askedIds, setAskedIds] = useState<string[]>([]);
  const stale = useIsFocused()
    ? drafts.find((draft) => isStale(draft) && !askedIds.includes(draft.id))
    : undefined;
  const stopAsking = ({ id }: Draft) => setAskedIds([...askedIds, id]);

  function resume(draft: Draft) {
    if (draft === stale) stopAsking(draft);
    resetAboveHome(routesForDraft(draft));
  }

  return (
    <>
      {drafts.map((draft) => (
        <Card key={draft.id} style={layout.row}>
          <View style={layout.fill}>
            <Row
              icon="camera-outline"
              tone="secondary"
              title={inspectionTitle(draft)}
              detail={whereItStopped(draft)}
              trailing={false}
              onPress={() => resume(draft)}
            >
              <Text variant="label" color="primary">
                {t("draft.resume")}
              </Text>
            </Row>
          </View>
          <IconButton
            icon="trash-outline"
            tone="quiet"
            label={t("draft.discardOf", { mva: draft.mva })}
            onPress={() => discard(draft)}
          />
        </Card>
      ))}
      {sheet ??
        (stale && (
          <Sheet
            title={t("draft.staleTitle", { mva: stale.mva })}
            onClose={() => stopAsking(stale)}
          >
            <Text color="quiet">
              {t("draft.staleBody", { time: dayAndTimeText(stale.startedAt) })}
            </Text>
            <Button label={t("draft.resume")} onPress={() => resume(stale)} />
            <Button
              variant="soft"
              tone="error"
              label={t("draft.discard")}
              onPress={() => discard(stale)}
            />
          </Sheet>
        ))}
    </>
  );
}
