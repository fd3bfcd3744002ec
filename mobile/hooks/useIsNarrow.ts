import { useWindowDimensions } from "react-native";

const NARROW_BELOW_WIDTH = 360;

/** Whether a line holds little text, because the phone is small or its text is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW_WIDTH;
}
