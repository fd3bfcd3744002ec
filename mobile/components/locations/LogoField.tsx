import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { StoredImage } from "@/components/photos";
import { Button, IconButton, Inline, layout, Stack, Text } from "@/components/ui";
import { RADIUS, SIZE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";

export type LogoChoice = ReturnType<typeof useLogoChoice>;

/** A form's logo: the one at `savedPath` on the server, until the user picks another or removes it. */
export function useLogoChoice(savedPath: string | null | undefined) {
  const { device, logos, imageSources } = useServices();
  const [change, setChange] = useState<{ path: string | null }>();
  const chosenPath = change?.path;
  const saved = savedPath && !change ? imageSources.logo(savedPath) : null;

  return {
    isChanged: change !== undefined,
    isRemoved: chosenPath === null,
    address: chosenPath ? { uri: device.files.uri(chosenPath), isRemote: false } : saved,
    formPart: () => (chosenPath ? device.files.formPart(chosenPath, "image/png") : undefined),
    choose: () => logos.choose().then((path) => path && setChange({ path })),
    remove: () => setChange({ path: null }),
  };
}

export function LogoField({ logo }: { logo: LogoChoice }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6}>
      <Text variant="strong">{t("store.logo")}</Text>
      <Inline>
        {logo.address && (
          <StoredImage {...logo.address} label={t("store.chosenLogo")} style={styles.logo} />
        )}
        <Button
          variant="soft"
          icon="image-outline"
          label={t(logo.address ? "store.changeLogo" : "store.addLogo")}
          onPress={logo.choose}
          style={layout.fill}
        />
        {logo.address && (
          <IconButton
            icon="trash-outline"
            tone="error"
            label={t("store.removeLogo")}
            onPress={logo.remove}
          />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: SIZE.control,
    height: SIZE.control,
    borderRadius: RADIUS.tile,
    backgroundColor: "white",
  },
});
