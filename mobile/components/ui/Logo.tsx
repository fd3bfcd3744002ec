import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { CAR_FROM_ABOVE, LOGO_ARROW } from "@/constants/drawings";
import { SHADOW } from "@/constants/theme";
import { Gradient } from "./Gradient";

export function Logo() {
  return (
    <Gradient aria-hidden style={styles.tile}>
      <Svg viewBox="-50 -50 100 100">
        <Path
          d={LOGO_ARROW}
          fill="none"
          stroke="white"
          strokeWidth={4.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={CAR_FROM_ABOVE} fill="white" fillRule="evenodd" />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: 96, height: 96, borderRadius: 29, boxShadow: SHADOW.action },
});
