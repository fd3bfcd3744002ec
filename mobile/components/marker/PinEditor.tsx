import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { LastTime } from "@/components/capture";
import { Button, IconButton, Inline, layout, showWarning, Text, useConfirm } from "@/components/ui";
import { missingChoice } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { CloseUp } from "./CloseUp";
import { MarkerPanel } from "./MarkerPanel";
import { NewDamageChoice } from "./NewDamageChoice";
import { NoteField } from "./NoteField";
import { TypePicker } from "./TypePicker";
import type { PinEditing } from "./useMarking";

// A shorter phone gives the title's row to the photo.
const TITLE_FROM_HEIGHT = 700;

interface PinEditorProps {
  draft: Draft;
  editing: PinEditing;
  lastTime: LastTime | null;
  onCompare: () => void;
}

export function PinEditor(props: PinEditorProps) {
  const { t } = useTranslation();
  const { ask, sheet } = useConfirm();
  const hasTitle = useWindowDimensions().height >= TITLE_FROM_HEIGHT;
  const { pin, isBlank, change, save, remove } = props.editing;
  const choice = missingChoice(pin);
  const missing = choice && t(`marker.missing.${choice}`);

  const askToDelete = () =>
    ask({
      title: t("marker.deleteTitle", { number: pin.number }),
      body: t("marker.deleteBody"),
      confirmLabel: t("action.delete"),
      onConfirm: remove,
    });

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      tone="error"
      label={t("marker.delete")}
      onPress={isBlank ? remove : askToDelete}
      isLarge={!hasTitle}
    />
  );

  return (
    <MarkerPanel
      footer={
        <Inline>
          {!hasTitle && deleteButton}
          <Button
            variant={missing ? "soft" : "main"}
            label={missing ?? t("action.save")}
            onPress={missing ? () => showWarning(missing) : save}
            style={layout.fill}
          />
        </Inline>
      }
    >
      {sheet}
      {hasTitle && (
        <Inline style={layout.spread}>
          <Text role="heading" variant="title">
            {t("marker.title", { number: pin.number })}
          </Text>
          {deleteButton}
        </Inline>
      )}
      <TypePicker chosen={pin.type} onChoose={(type) => change({ type })} />
      <Inline style={[layout.wrap, styles.details]}>
        <NoteField note={pin.note} onChange={(note) => change({ note })} />
        <CloseUp draft={props.draft} pinId={pin.id} missing={missing} />
      </Inline>
      <NewDamageChoice {...props} />
    </MarkerPanel>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: "flex-start" },
});
