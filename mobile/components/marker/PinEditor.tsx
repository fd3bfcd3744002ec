import { LIMITS, type Damage } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Thumbnail, type NumberedPin } from "@/components/photos";
import {
  showIfFails,
  Button,
  Field,
  IconButton,
  Inline,
  layout,
  Text,
  Toggle,
  Touchable,
  useConfirm,
} from "@/components/ui";
import { SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useEditDraft } from "@/hooks/useDraft";
import { withoutPin, withPinChanged } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { TypePicker } from "./TypePicker";

interface PinEditorProps {
  draft: Draft;
  pin: NumberedPin;
}

/** Every change is saved as it is made. */
export function PinEditor({ draft, pin }: PinEditorProps) {
  const { t } = useTranslation();
  const edit = useEditDraft(draft);
  const { ask, sheet } = useConfirm();
  const [note, setNote] = useState(pin.note ?? "");
  const change = (fields: Partial<Damage>) => edit(withPinChanged(pin.id, fields));

  const askToDelete = () =>
    ask({
      title: t("marker.deleteTitle", { number: pin.number }),
      body: t("marker.deleteBody"),
      confirmLabel: t("action.delete"),
      onConfirm: () => edit(withoutPin(pin.id)),
    });

  function typeNote(text: string) {
    setNote(text);
    showIfFails(change({ note: text.trim() || null }));
  }

  return (
    <>
      {sheet}
      <Inline style={layout.spread}>
        <Text role="heading" variant="title">
          {t("marker.mark", { number: pin.number })}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="error"
          label={t("marker.delete")}
          onPress={askToDelete}
        />
      </Inline>
      <TypePicker chosen={pin.type} onChoose={(type) => change({ type })} />
      <Inline>
        <View style={layout.fill}>
          <Field
            label={t("marker.note")}
            hidesLabel
            placeholder={t("marker.notePlaceholder")}
            maxLength={LIMITS.noteLength}
            returnKeyType="done"
            value={note}
            onChangeText={typeNote}
          />
        </View>
        <CloseUpButton draft={draft} pin={pin} />
      </Inline>
      <Toggle label={t("marker.isNew")} isOn={pin.isNew} onChange={(isNew) => change({ isNew })} />
    </>
  );
}

function CloseUpButton({ draft, pin }: PinEditorProps) {
  const { t } = useTranslation();
  const { walkAround } = useServices();
  const take = () => walkAround.takeCloseUp(draft, pin.id);
  const id = draft.shots.findLast(({ damageId }) => damageId === pin.id)?.id ?? pin.closeUpPhotoId;
  return id ? (
    <Touchable label={t("marker.retakeCloseUp")} onPress={take}>
      <Thumbnail inspection={draft} photo={{ id }} style={styles.closeUp} />
    </Touchable>
  ) : (
    <Button variant="soft" icon="camera-outline" label={t("step.names.close_up")} onPress={take} />
  );
}

const styles = StyleSheet.create({
  closeUp: { width: 75, height: SIZE.control },
});
