import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Tone } from "@/constants/theme";
import { usePalette, useScheme } from "@/contexts/ThemeContext";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { IconTile, type IconName } from "./Icon";
import { layout, Stack } from "./layout";
import { Logo } from "./Logo";
import { Body, Screen } from "./Screen";
import { Text } from "./Text";

interface OnboardingLayoutProps {
  /** In place of the logo. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  isBrand?: boolean;
  lead: string;
  /** Small links at the very end. */
  endnote?: ReactNode;
  children?: ReactNode;
}

/** A centered emblem over soft circles, for the screens before Home. */
export function OnboardingLayout({
  icon,
  tone,
  title,
  isBrand,
  lead,
  endnote,
  children,
}: OnboardingLayoutProps) {
  const { primary, secondary } = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <Screen statusBar={useScheme() === "dark" ? "light" : "dark"}>
      <View style={[layout.overlay, styles.circles]}>
        <View style={[styles.circle, styles.upper, { backgroundColor: primary }]} />
        <View style={[styles.circle, styles.lower, { backgroundColor: secondary }]} />
      </View>
      <Body>
        <Stack gap={16} style={[styles.middle, { marginTop: useSafeAreaInsets().top }]}>
          <Stack gap={8} style={styles.heading}>
            {icon ? <IconTile name={icon} tone={tone} size={isNarrow ? 56 : 96} /> : <Logo />}
            <Text
              role="heading"
              variant={isBrand ? "brand" : "display"}
              centered
              style={styles.title}
            >
              {title}
            </Text>
            <Text color="quiet" centered>
              {lead}
            </Text>
          </Stack>
          {children}
        </Stack>
        {endnote}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  circles: { overflow: "hidden" },
  circle: { position: "absolute", width: 320, height: 320, borderRadius: 160, opacity: 0.06 },
  upper: { top: -110, right: -110 },
  lower: { bottom: -150, left: -150 },
  middle: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 4, paddingTop: 24 },
  heading: { alignItems: "center", marginBottom: 8 },
  title: { marginTop: 6 },
});
