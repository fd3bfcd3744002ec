import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, type Tone } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { joined } from "@/locales/wording";
import { Icon, IconTile, type IconName } from "./Icon";
import { Inline, layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** In place of the chevron too, or under the text where it would crowd that. */
  badge?: ReactNode;
  onPress?: () => unknown;
  children?: ReactNode;
}

/** An icon tile, a title and a detail: the line that cards and menus are made of. */
export function Row(props: RowProps) {
  const { title, detail, icon, tone, leading, badge, onPress, children } = props;
  const isNarrow = useIsNarrow();
  const trailing = props.trailing ?? (isNarrow ? undefined : badge);
  const row = (
    <Inline gap={12} style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={layout.fill}>
        <Text variant="strong" color={tone === "error" ? "error" : "text"}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
        {isNarrow && badge && <Inline style={styles.badge}>{badge}</Inline>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="quiet" />)}
    </Inline>
  );
  return onPress ? (
    <Touchable label={joined(title, detail)} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** A small icon and a line of quiet text. */
export function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline gap={10}>
      <Icon name={icon} color="quiet" size={18} />
      <Text variant="caption" color="quiet">
        {text}
      </Text>
    </Inline>
  );
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Inline style={[layout.spread, layout.wrap, styles.section]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target },
  badge: { marginTop: 4 },
  section: { rowGap: 0 },
});
