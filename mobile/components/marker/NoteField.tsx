import { LIMITS } from "@onceover/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field, layout } from "@/components/ui";

const ONE_LINE_HEIGHT = 50;

interface NoteFieldProps {
  /** Null until the inspector has been in the field. */
  note: string | null;
  onChange: (note: string) => void;
}

/** Grows with its text, so that all of a long note can be read. */
export function NoteField({ note, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(ONE_LINE_HEIGHT);
  return (
    <View style={[layout.fill, styles.column]}>
      <Field
        label={t("marker.note")}
        hidesLabel
        placeholder={t("marker.notePlaceholder")}
        maxLength={LIMITS.noteLength}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={note ?? ""}
        onFocus={() => onChange(note ?? "")}
        onChangeText={onChange}
        onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
        style={[styles.text, { height: note ? height : ONE_LINE_HEIGHT }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: "45%" },
  text: { lineHeight: 22 },
});
