import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/device/types";

export function useBoxSize() {
  const [box, setBox] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report no size at all.
    if (layout.width > 0 && layout.height > 0)
      setBox({ width: layout.width, height: layout.height });
  }
  return { box, onLayout };
}
