import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Chip, Inline, layout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { THEME_CHOICES } from "@/stores";

const ICONS = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline",
} as const;

export function ThemeChoice() {
  const { t } = useTranslation();
  const { preferences } = useServices().stores;
  const chosen = useStore(preferences, ({ theme }) => theme);
  return (
    <Inline role="radiogroup" aria-label={t("profile.appearance")} style={layout.wrap}>
      {THEME_CHOICES.map((theme) => (
        <Chip
          key={theme}
          icon={ICONS[theme]}
          label={t(`profile.theme.${theme}`)}
          isOn={theme === chosen}
          onPress={() => preferences.update({ theme })}
          style={styles.choice}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, paddingHorizontal: 8 },
});
