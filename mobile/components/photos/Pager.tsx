import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Inline, layout, Text } from "@/components/ui";

interface PagerProps {
  index: number;
  count: number;
  onTurn: (by: 1 | -1) => void;
  children: ReactNode;
}

/** Buttons for what a swipe between photos does. */
export function Pager({ index, count, onTurn, children }: PagerProps) {
  const { t } = useTranslation();
  return (
    <Inline>
      <IconButton
        icon="chevron-back"
        tone="primary"
        label={t("photos.previous")}
        disabled={index === 0}
        onPress={() => onTurn(-1)}
      />
      <View style={layout.fill}>
        <Text variant="strong" centered>
          {children}
        </Text>
        <Text variant="caption" color="quiet" centered>
          {t("photos.position", { number: index + 1, count })}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        tone="primary"
        label={t("photos.next")}
        disabled={index === count - 1}
        onPress={() => onTurn(1)}
      />
    </Inline>
  );
}
