import { useWindowDimensions, type ViewStyle } from "react-native";
import { RADIUS } from "@/constants/theme";
import type { Size } from "@/device/types";

// Leaves room around the photo from which the sheet can still be scrolled.
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.55;

/** Gives a viewer in a sheet the shape of its photo. */
export function useSheetPhotoStyle({ width, height }: Size = { width: 4, height: 3 }): ViewStyle {
  const aspectRatio = width / height;
  const maxWidth = useWindowDimensions().height * MAX_SHARE_OF_WINDOW_HEIGHT * aspectRatio;
  return {
    alignSelf: "center",
    width: "100%",
    maxWidth,
    aspectRatio,
    borderRadius: RADIUS.control,
  };
}
