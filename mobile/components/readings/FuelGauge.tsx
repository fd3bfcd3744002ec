import { FUEL_LEVELS, type FuelLevel } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { clamp, useBoxSize } from "@/components/photos";
import { showIfFails, layout, Text, Touchable } from "@/components/ui";
import { BRAND_GRADIENT } from "@/constants/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface FuelGaugeProps {
  fuel: FuelLevel | null;
  onChange: (fuel: FuelLevel) => Promise<void>;
}

/** One wide control that takes a tap or a drag. */
export function FuelGauge({ fuel, onChange }: FuelGaugeProps) {
  const { t } = useTranslation();
  const { primary, tints } = usePalette();
  const { box, onLayout } = useBoxSize();
  const chosenIndex = fuel ? FUEL_LEVELS.indexOf(fuel) : -1;

  // A browser follows a drag with a click on the level where it began.
  const wasDragged = useSharedValue(false);

  function tap(level: FuelLevel) {
    if (!wasDragged.get()) return onChange(level);
    wasDragged.set(false);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .withTestId("fuel-drag")
    .onBegin(() => wasDragged.set(false))
    .onStart(() => wasDragged.set(true))
    .onUpdate(({ x }) => {
      const level =
        box && FUEL_LEVELS[Math.floor(clamp(x / box.width, 0, 0.999) * FUEL_LEVELS.length)];
      if (level && level !== fuel) showIfFails(onChange(level));
    });

  function lookOf(index: number) {
    if (index === chosenIndex)
      return { color: "onBrand", backgroundColor: BRAND_GRADIENT[0] } as const;
    if (index < chosenIndex) return { color: "text", backgroundColor: `${primary}38` } as const;
    return { color: "quiet", backgroundColor: tints.quiet } as const;
  }

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        role="radiogroup"
        aria-label={t("readings.fuel")}
        collapsable={false}
        onLayout={onLayout}
        style={styles.gauge}
      >
        {FUEL_LEVELS.map((level, index) => {
          const { color, backgroundColor } = lookOf(index);
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={level === fuel}
              label={t("readings.fuelLevel", { fuel: level })}
              onPress={() => tap(level)}
              style={[layout.centered, styles.segment, { backgroundColor }]}
            >
              <Text variant="label" color={color} maxFontSizeMultiplier={1.1}>
                {level}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 52, borderRadius: 9 },
});
