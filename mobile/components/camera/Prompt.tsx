import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { RADIUS, STAGE } from "@/constants/theme";

export function Prompt({ text }: { text: string }) {
  return (
    <View style={styles.plate}>
      <Text variant="label" ink="onBrand" centered style={styles.text}>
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
    backgroundColor: STAGE.plate,
  },
  text: { fontSize: 14 },
});
