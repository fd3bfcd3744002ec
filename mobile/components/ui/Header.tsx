import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE } from "@/constants/theme";
import { Gradient } from "./Gradient";
import { IconButton } from "./IconButton";
import { Inline } from "./layout";
import { ScreenTitle } from "./ScreenTitle";

interface HeaderBackgroundProps {
  /** Square below, for a `Body` that carries the gradient on behind its first card. */
  joinsBody?: boolean;
  children?: ReactNode;
}

export function HeaderBackground({ joinsBody, children }: HeaderBackgroundProps) {
  const paddingTop = useSafeAreaInsets().top + 14;
  return (
    <Gradient style={[styles.ground, { paddingTop }, !joinsBody && styles.rounded]}>
      {children}
    </Gradient>
  );
}

/** The gradient behind a body's first card. It reaches far up, to fill a pull to refresh. */
export const HeaderExtension = () => <Gradient style={[styles.extension, styles.rounded]} />;

interface HeaderProps extends HeaderBackgroundProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  isFirstScreen?: boolean;
}

export function Header({
  title,
  subtitle,
  action,
  isFirstScreen,
  joinsBody,
  children,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBackground joinsBody={joinsBody}>
      <Inline>
        <View style={styles.side}>
          {!isFirstScreen && (
            <IconButton
              icon="arrow-back"
              label={t("action.back")}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <ScreenTitle title={title} subtitle={subtitle} />
        <View style={styles.side}>{action}</View>
      </Inline>
      {children}
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  ground: { gap: 12, padding: SIZE.gutter },
  rounded: { borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
  extension: { position: "absolute", left: 0, right: 0, top: -600, height: 644 },
  side: { minWidth: SIZE.target, height: SIZE.target },
});
