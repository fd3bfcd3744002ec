import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { RADIUS, SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { SchemeContext, usePalette, useScheme } from "@/contexts/ThemeContext";
import { errorMessage } from "@/services/errors";
import { Icon } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";

const VISIBLE_MS = { success: 2500, error: 5000 };

function show(type: "success" | "error", message: string, error?: unknown) {
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type], props: { error } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccess = (message: string) => show("success", message);
export const showWarning = (message: string) => show("error", message);
export const showFailure = (error: unknown) => show("error", errorMessage(error), error);

/** Lets work run on, and shows its failure if it has one. */
export const showIfFails = (work: unknown): void => void Promise.resolve(work).catch(showFailure);

type ToastProps = ToastConfigParams<{ error?: unknown }>;

function ToastCard({ type, text1, isVisible, props: { error } }: ToastProps) {
  const { log } = useServices();
  useEffect(() => {
    if (error) log.add("An action on a screen", error);
  }, [error, log]);
  const { card, border } = usePalette();
  const tone = type === "error" ? "error" : "success";
  return (
    isVisible && (
      <Inline
        role="alert"
        gap={10}
        style={[styles.toast, { backgroundColor: card, borderColor: border }]}
      >
        <Icon
          name={tone === "error" ? "alert-circle" : "checkmark-circle"}
          color={tone}
          size={24}
        />
        <Text variant="strong">{text1}</Text>
      </Inline>
    )
  );
}

const renderToast = (toast: ToastProps) => <ToastCard {...toast} />;

export function Toasts() {
  // Below the header, whose buttons stay in reach.
  const topOffset = useSafeAreaInsets().top + 80;
  // In the other theme's colors, to stand out from the cards below.
  return (
    <SchemeContext value={useScheme() === "dark" ? "light" : "dark"}>
      <Toast config={{ success: renderToast, error: renderToast }} topOffset={topOffset} />
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SIZE.gutter,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    boxShadow: "0 8px 24px rgba(15, 23, 42, 0.25)",
  },
});
