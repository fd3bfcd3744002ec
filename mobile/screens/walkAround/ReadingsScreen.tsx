import { ODOMETER_STEP } from "@onceover/core";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView } from "react-native";
import { RetakeButton, RetakeHint } from "@/components/capture";
import { useMileageConfirmation } from "@/components/mileage";
import { ConditionCard, ContinueButton, MileageCard, useMileageEntry } from "@/components/readings";
import { Body, Button, Header, Screen } from "@/components/ui";
import { useDraft } from "@/hooks/useDraft";
import { inspectionTitle } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";
import { pictureOf } from "@/services/walkAround";

export function ReadingsScreen({ navigation, route: { params } }: ScreenProps<"Readings">) {
  const { t } = useTranslation();
  const draft = useDraft(params.draftId);
  const dashboard = pictureOf(draft, ODOMETER_STEP);
  const entry = useMileageEntry(draft);
  const { onceConfirmed, sheet } = useMileageConfirmation(draft.id);
  const body = useRef<ScrollView>(null);

  function showFuel() {
    Keyboard.dismiss();
    body.current?.scrollToEnd();
  }

  let footer = (
    <ContinueButton
      draft={draft}
      onPress={() => onceConfirmed(() => navigation.navigate("Review", params))}
    />
  );
  if (!draft.fuel) footer = <Button variant="soft" label={t("missing.fuel")} onPress={showFuel} />;
  if (entry.problem)
    footer = (
      <Button
        variant="soft"
        label={t("missing.mileage")}
        onPress={() => body.current?.scrollTo({ y: 0 })}
      />
    );

  return (
    <Screen footer={footer}>
      <Header
        title={t("readings.title")}
        subtitle={inspectionTitle(draft)}
        action={<RetakeButton draft={draft} picture={dashboard} />}
      />
      <Body ref={body}>
        <RetakeHint draft={draft} picture={dashboard} />
        <MileageCard draft={draft} entry={entry} />
        <ConditionCard draft={draft} />
      </Body>
      {sheet}
    </Screen>
  );
}
