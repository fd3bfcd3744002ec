import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SHADOW } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { Touchable, type TouchableProps } from "./Touchable";

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return (
    <Touchable style={[styles.card, { backgroundColor: usePalette().card }, style]} {...props} />
  );
}

/** A sunken panel inside a card or a sheet. */
export function Inset({ style, ...props }: ViewProps) {
  return <View style={[styles.inset, { backgroundColor: usePalette().inset }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
  inset: { gap: 8, padding: 12, borderRadius: RADIUS.control },
});
