import { LinearGradient } from "expo-linear-gradient";
import type { ViewProps } from "react-native";
import { BRAND_GRADIENT } from "@/constants/theme";

export function Gradient(props: ViewProps) {
  return <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 0]} {...props} />;
}
