import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { RADIUS, CAMERA_COLORS } from "@/constants/theme";

export function Prompt({ text }: { text: string }) {
  return (
    <View style={styles.plate}>
      <Text variant="label" color="onBrand" centered style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: "center",
    margin: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    backgroundColor: CAMERA_COLORS.plate,
  },
  text: { fontSize: 14 },
});
