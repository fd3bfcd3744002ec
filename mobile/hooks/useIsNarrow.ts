import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

/** Whether a line holds little text, because the phone is small or its text is large. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
