import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak a text whenever it changes; iOS has no live regions. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
