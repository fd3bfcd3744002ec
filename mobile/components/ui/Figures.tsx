import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { joined } from "@/locales/wording";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Figure {
  label: string;
  value: string | number;
  note?: string;
  /** Shown under the note. */
  picture?: ReactNode;
  tone?: Tone;
  isStruck?: boolean;
  onPress?: () => void;
}

/** A row of labeled numbers with a rule between each two. */
export function Figures({ figures }: { figures: Figure[] }) {
  const { border } = usePalette();
  return (
    <View style={styles.row}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <View style={[styles.rule, { backgroundColor: border }]} />}
          <FigureCell {...figure} />
        </Fragment>
      ))}
    </View>
  );
}

function FigureCell({ label, value, note, picture, tone, isStruck, onPress }: Figure) {
  const isNarrow = useIsNarrow();
  const spoken = joined(`${label} ${value}`, note);
  const content = (
    <>
      <Text variant="caption" color="quiet" centered>
        {label}
      </Text>
      <Text
        variant={isNarrow ? "heading" : "title"}
        color={isStruck ? "quiet" : tone}
        centered
        style={isStruck && styles.struck}
      >
        {value}
      </Text>
      {note && (
        <Text variant="caption" color="quiet" centered>
          {note}
        </Text>
      )}
      {picture}
    </>
  );
  return (
    <View accessible={!onPress} role="group" aria-label={spoken} style={styles.cell}>
      {onPress ? (
        <Touchable label={spoken} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: 8, marginHorizontal: -8 },
  cell: { flexGrow: 1, minWidth: "24%", paddingHorizontal: 3 },
  rule: { width: 1 },
  struck: { textDecorationLine: "line-through" },
});
