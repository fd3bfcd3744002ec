import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, Inline, layout, Text, Touchable } from "@/components/ui";
import { PALETTES, RADIUS, SIZE } from "@/constants/theme";
import { SchemeContext } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { stepName } from "@/locales/wording";
import type { Picture } from "@/services/walkAround";

export const PROBLEM_ICONS = {
  dark: "moon-outline",
  blurred: "aperture-outline",
  unreadable: "alert-circle-outline",
} as const;

interface QualityHintProps<Shot> {
  /** The shots near which the inspector still stands, oldest first. */
  shots: Shot[];
  onRetake: (shot: Shot) => void;
}

/** Says that a shot is worth retaking. It never stands in the way of the next one. */
export function QualityHint<Shot extends Picture>({ shots, onRetake }: QualityHintProps<Shot>) {
  const { t } = useTranslation();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const shot = shots.findLast((each) => each.problem && !dismissedIds.includes(each.id));
  const problem = shot?.problem;
  const text =
    shot && problem ? t(`quality.${problem}Hint`, { step: stepName(shot.step) }) : undefined;
  useAnnouncement(text);
  if (!shot || !problem) return null;

  return (
    <SchemeContext value="light">
      <Inline gap={0} style={styles.hint}>
        <Icon name={PROBLEM_ICONS[problem]} color="warning" />
        <Text
          role="alert"
          variant="label"
          color="warning"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {text}
        </Text>
        <Touchable
          label={t("quality.retake")}
          onPress={() => onRetake(shot)}
          style={[layout.centered, styles.target]}
        >
          <Text variant="label" color="warning" maxFontSizeMultiplier={1.4} style={styles.link}>
            {t("capture.retake")}
          </Text>
        </Touchable>
        <Touchable
          label={t("quality.dismiss")}
          onPress={() => setDismissedIds(shots.map(({ id }) => id))}
          style={[layout.centered, styles.target]}
        >
          <Icon name="close" color="warning" />
        </Touchable>
      </Inline>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: PALETTES.light.tints.warning,
  },
  text: { flex: 1, paddingHorizontal: 8, paddingVertical: 4, fontSize: 14 },
  link: { fontSize: 14, textDecorationLine: "underline" },
  target: { minWidth: SIZE.target, minHeight: 48 },
});
