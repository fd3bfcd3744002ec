import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TrialBadge } from "@/components/locations";
import { Avatar, HeaderBackground, Icon, Inline, layout, Text, Touchable } from "@/components/ui";
import { useLocation, useUser } from "@/hooks/useSession";
import { useStack } from "@/hooks/useStack";
import { LocationMenu } from "./LocationMenu";

// A longer name is set smaller, since its end may be all that tells two stores apart.
const LONG_NAME = 30;

function partOfDay(hour: number) {
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

export function HomeHeader() {
  const { t } = useTranslation();
  const stack = useStack();
  const { displayName, role } = useUser();
  const location = useLocation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const place = (
    <>
      <Text variant="caption" color="onBrand" numberOfLines={1}>
        {t(`home.greeting.${partOfDay(new Date().getHours())}`, {
          name: displayName.replace(/ .*/, ""),
        })}
      </Text>
      <Inline gap={6}>
        <Text
          variant={location.name.length > LONG_NAME ? "strong" : "title"}
          color="onBrand"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {location.name}
        </Text>
        {role === "manager" && <Icon name="chevron-down" color="onBrand" />}
      </Inline>
    </>
  );

  return (
    <HeaderBackground joinsBody>
      <Inline gap={12}>
        {role === "manager" ? (
          <Touchable
            label={t("home.locationMenu", { name: location.name })}
            onPress={() => setIsMenuOpen(true)}
            style={layout.fill}
          >
            {place}
          </Touchable>
        ) : (
          <View style={layout.fill}>{place}</View>
        )}
        <Touchable label={t("profile.title")} onPress={() => stack.navigate("Profile")}>
          <Avatar name={displayName} isOnGradient />
        </Touchable>
      </Inline>
      <Inline>
        <TrialBadge location={location} isOnGradient />
      </Inline>
      {isMenuOpen && <LocationMenu onClose={() => setIsMenuOpen(false)} />}
    </HeaderBackground>
  );
}
