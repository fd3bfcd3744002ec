import { followsCheckOut } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LastTimePhoto, type LastTime } from "@/components/capture";
import { Chip, Inline, Inset, layout, Text, Toggle, Touchable } from "@/components/ui";
import { RADIUS, SIZE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { newDamageDefault } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import type { PinEditing } from "./useMarking";

interface NewDamageChoiceProps {
  draft: Draft;
  editing: PinEditing;
  lastTime: LastTime | null;
  onCompare: () => void;
}

/** Whether the damage is new: a switch, or Yes and No where the app must not suggest either. */
export function NewDamageChoice({ draft, editing, lastTime, onCompare }: NewDamageChoiceProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const start = newDamageDefault(draft);
  if (start === "noSwitch") return null;

  const { isNew } = editing.pin;
  const choose = (answer: boolean) => editing.change({ isNew: answer });
  const isAsked = start === "ask" || isNew === null;
  const statement = t(followsCheckOut(draft) ? "marker.newSinceCheckOut" : "marker.newDamage");
  const label = isAsked ? t("marker.asked", { statement }) : statement;
  const title = <Text variant={isNarrow || isAsked ? "label" : "strong"}>{label}</Text>;

  return (
    <Inset style={[layout.row, layout.spread, styles.row]}>
      {lastTime ? (
        <Touchable
          label={t("marker.compare")}
          onPress={onCompare}
          style={[layout.row, styles.compare]}
        >
          {!isNarrow && <LastTimePhoto lastTime={lastTime} style={styles.thumbnail} />}
          <View style={layout.fill}>
            {title}
            <Text variant="label" color="primary">
              {t("marker.compare")}
            </Text>
          </View>
        </Touchable>
      ) : (
        title
      )}
      {isAsked ? (
        <Inline role="radiogroup" aria-label={label} gap={4}>
          <Chip
            label={t("marker.yes")}
            isOn={isNew === true}
            onPress={() => choose(true)}
            style={styles.answer}
          />
          <Chip
            label={t("marker.no")}
            isOn={isNew === false}
            onPress={() => choose(false)}
            style={styles.answer}
          />
        </Inline>
      ) : (
        <Toggle label={label} hidesLabel isOn={isNew} onChange={choose} />
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, paddingHorizontal: 10 },
  compare: { flex: 1, gap: 10, minHeight: SIZE.target },
  thumbnail: { width: 60, height: SIZE.target, marginLeft: -4, borderRadius: RADIUS.tile },
  answer: { minWidth: 50, paddingHorizontal: 8 },
});
