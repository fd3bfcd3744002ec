import { useWindowDimensions } from "react-native";
import { SIZE } from "@/constants/theme";
import type { Size } from "@/device/types";
import { fitInside } from "@/services/photos/sizes";

// Leaves room around the photo from which the screen can still be scrolled.
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.55;

/** The height that suits a photo's shape in a sheet or a scrolling screen. */
export function useViewerHeight(photo: Size = { width: 4, height: 3 }): number {
  const { width, height } = useWindowDimensions();
  const room = { width: width - 2 * SIZE.gutter, height: height * MAX_SHARE_OF_WINDOW_HEIGHT };
  return fitInside(photo, room).height;
}
