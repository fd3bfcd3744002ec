import { View } from "react-native";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { layout } from "./layout";
import { Text } from "./Text";

const LINE = { color: "onBrand", centered: true, maxFontSizeMultiplier: 1.4 } as const;

/** The middle of a header, between its two buttons. */
export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={layout.fill}>
      <Text {...LINE} role="heading" variant={isNarrow ? "strong" : "heading"}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text {...LINE} variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}
