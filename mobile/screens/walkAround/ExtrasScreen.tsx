import { LIMITS } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ExtraIdeas } from "@/components/capture";
import { EmptyTile, TileGrid } from "@/components/photos";
import { PhotoTile } from "@/components/review";
import { Body, Button, Header, IconButton, Screen, Text, useConfirm } from "@/components/ui";
import { CAMERA_COLORS } from "@/constants/theme";
import { useDraft, useEditDraft } from "@/hooks/useDraft";
import type { ScreenProps } from "@/constants/routes";
import { picturesOf, withoutPicture } from "@/services/walkAround";

const MAX = { most: LIMITS.extraPhotos };

export function ExtrasScreen({ navigation, route: { params } }: ScreenProps<"Extras">) {
  const { t } = useTranslation();
  const draft = useDraft(params.draftId);
  const edit = useEditDraft(draft);
  const { ask, sheet } = useConfirm();
  const extras = picturesOf(draft, "extra");
  const isFull = extras.length >= LIMITS.extraPhotos;

  const openCamera = (prompt?: string) =>
    navigation.navigate("SinglePhoto", { ...params, step: "extra", prompt });

  const askToDelete = (pictureId: string) =>
    ask({
      title: t("extras.deleteTitle"),
      body: t("extras.deleteBody"),
      confirmLabel: t("extras.deleteConfirm"),
      onConfirm: () => edit(withoutPicture(pictureId)),
    });

  return (
    <Screen footer={<Button label={t("action.done")} onPress={() => navigation.goBack()} />}>
      <Header
        title={t("extras.title")}
        subtitle={t("extras.count", { taken: extras.length, ...MAX })}
      />
      <Body>
        <TileGrid columns={extras.length > 0 ? 2 : 1}>
          {extras.map((picture, index) => (
            <View key={picture.id}>
              <PhotoTile draft={draft} picture={picture} />
              <IconButton
                icon="trash-outline"
                label={t("extras.delete", { number: index + 1 })}
                onPress={() => askToDelete(picture.id)}
                style={styles.delete}
              />
            </View>
          ))}
          {!isFull && (
            <View style={{ aspectRatio: extras.length > 0 ? 4 / 3 : 2 }}>
              <EmptyTile tone="primary" label={t("extras.add")} onPress={() => openCamera()} />
            </View>
          )}
        </TileGrid>
        {isFull ? (
          <Text color="quiet">{t("extras.full", MAX)}</Text>
        ) : (
          <ExtraIdeas onChoose={openCamera} />
        )}
      </Body>
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  delete: { position: "absolute", top: 4, right: 4, backgroundColor: CAMERA_COLORS.plate },
});
