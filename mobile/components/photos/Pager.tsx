import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton, Inline, layout, Text } from "@/components/ui";

export interface PagerProps {
  index: number;
  count: number;
  onTurn: (by: 1 | -1) => void;
  children?: ReactNode;
}

/** Buttons on both sides of `children`, for what a swipe between photos does. */
export function PagerArrows(props: PagerProps & { isLarge?: boolean }) {
  const { index, count, onTurn, isLarge, children } = props;
  const { t } = useTranslation();
  const arrow = { tone: "primary", isRepeatable: true, isLarge } as const;
  return (
    <Inline>
      <IconButton
        {...arrow}
        icon="chevron-back"
        label={t("photos.previous")}
        disabled={index === 0}
        onPress={() => onTurn(-1)}
      />
      <View style={layout.fill}>{children}</View>
      <IconButton
        {...arrow}
        icon="chevron-forward"
        label={t("photos.next")}
        disabled={index === count - 1}
        onPress={() => onTurn(1)}
      />
    </Inline>
  );
}

/** A photo's name and position, between arrows. */
export function Pager({ children, ...props }: PagerProps) {
  const { t } = useTranslation();
  return (
    <PagerArrows {...props}>
      <Text variant="strong" centered>
        {children}
      </Text>
      <Text variant="caption" color="quiet" centered>
        {t("photos.position", { number: props.index + 1, count: props.count })}
      </Text>
    </PagerArrows>
  );
}
