import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, layout, Text, Touchable, type TouchableProps } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

const GAP = 8;

/** Lays its children out as 4:3 tiles. */
export function TileGrid({ columns, children }: { columns: number; children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) =>
          tile && (
            <View style={[styles.cell, { width: `${99.99 / columns}%` }]}>
              <View style={styles.tile}>{tile}</View>
            </View>
          ),
      )}
    </View>
  );
}

/** The place of a photo that can still be taken. */
export function EmptyTile({ tone, ...props }: TouchableProps & { tone: "primary" | "quiet" }) {
  return (
    <Touchable
      {...props}
      style={[layout.fill, layout.centered, styles.empty, { borderColor: usePalette()[tone] }]}
    >
      {tone === "primary" && <Icon name="camera-outline" color={tone} size={30} />}
      <Text
        variant={tone === "primary" ? "strong" : "label"}
        color={tone}
        centered
        numberOfLines={3}
        maxFontSizeMultiplier={1.2}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  tile: { aspectRatio: 4 / 3 },
  empty: { gap: 4, padding: 4, borderWidth: 1, borderStyle: "dashed", borderRadius: RADIUS.tile },
});
