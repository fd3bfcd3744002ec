import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, layout, Text, Touchable, type TouchableProps } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

const GAP = 8;

export function TileGrid({ columns, children }: { columns: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) =>
          tile && <View style={[styles.cell, { width: `${99.99 / columns}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

/** A 4:3 place for a picture, with its name under it. */
export function NamedTile({ name, children, ...props }: TouchableProps & { name: string }) {
  return (
    <Touchable {...props} style={styles.named}>
      <View style={styles.picture}>{children}</View>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
}

/** The dashed place of a photo that can still be taken. */
export function EmptyFrame({ tone, children }: { tone: "primary" | "quiet"; children: ReactNode }) {
  return (
    <View style={[layout.fill, layout.centered, styles.empty, { borderColor: usePalette()[tone] }]}>
      {children}
    </View>
  );
}

export function EmptyTile({ tone, ...props }: TouchableProps & { tone: "primary" | "quiet" }) {
  return (
    <Touchable {...props} style={layout.fill}>
      <EmptyFrame tone={tone}>
        <Icon name="camera-outline" color={tone} size={30} />
        <Text variant="strong" color={tone} centered maxFontSizeMultiplier={1.2}>
          {props.label}
        </Text>
      </EmptyFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  named: { gap: 3 },
  picture: { aspectRatio: 4 / 3 },
  empty: { gap: 4, padding: 4, borderWidth: 1, borderStyle: "dashed", borderRadius: RADIUS.tile },
});
