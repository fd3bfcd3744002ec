import { DAMAGE_COLORS, DAMAGE_TYPES, type DamageType } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pin } from "@/components/photos";
import { Inline, layout, Text, Touchable } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface TypePickerProps {
  chosen: DamageType | null;
  onChoose: (type: DamageType) => unknown;
}

export function TypePicker({ chosen, onChoose }: TypePickerProps) {
  const { t } = useTranslation();
  const { border } = usePalette();
  return (
    <Inline role="radiogroup" aria-label={t("marker.type")} gap={5} style={layout.wrap}>
      {DAMAGE_TYPES.map((type) => {
        const { fill } = DAMAGE_COLORS[type];
        const look =
          type === chosen
            ? { borderColor: fill, backgroundColor: `${fill}1F` }
            : { borderColor: border };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === chosen}
            label={t(`damage.${type}`)}
            onPress={() => onChoose(type)}
            style={[styles.choice, look]}
          >
            <Pin type={type} size={22} />
            <Text variant="label">{t(`damage.${type}`)}</Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: "17%",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 7,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
