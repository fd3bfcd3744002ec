import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RetakeButton } from "@/components/capture";
import { MarkablePhoto, PinEditor } from "@/components/marker";
import { clamp, Pager, pinsOn } from "@/components/photos";
import { Button, layout, Panel, Spinner, CameraLayout } from "@/components/ui";
import { useDraft } from "@/hooks/useDraft";
import { photoName } from "@/locales/wording";
import type { ScreenProps } from "@/constants/routes";
import { isStamped, pictures } from "@/services/walkAround";

export function DamageMarkerScreen({ navigation, route: { params } }: ScreenProps<"DamageMarker">) {
  const { t } = useTranslation();
  const draft = useDraft(params.draftId);
  const markable = pictures(draft).filter(({ step }) => step !== "close_up");
  const [position, setPosition] = useState(markable.findIndex(({ id }) => id === params.pictureId));
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const index = clamp(position, 0, markable.length - 1);
  const picture = markable[index];
  const selected = picture && pinsOn(draft, picture.id).find(({ id }) => id === selectedId);

  function turn(by: number) {
    setPosition(index + by);
    setSelectedId(null);
  }

  return (
    <CameraLayout
      title={picture ? photoName(markable, picture.id) : ""}
      onClose={() => navigation.goBack()}
      action={<RetakeButton draft={draft} picture={picture} />}
    >
      {picture && isStamped(picture) ? (
        <MarkablePhoto
          draft={draft}
          photo={picture}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onSwipe={turn}
        />
      ) : (
        <View style={[layout.fill, layout.centered]}>
          <Spinner size="large" />
        </View>
      )}
      <Panel
        style={styles.panel}
        footer={
          <Button
            label={t("action.done")}
            onPress={() => (selected ? setSelectedId(null) : navigation.goBack())}
          />
        }
      >
        {selected ? (
          <PinEditor key={selected.id} draft={draft} pin={selected} />
        ) : (
          <Pager index={index} count={markable.length} onTurn={turn}>
            {t("marker.hint")}
          </Pager>
        )}
      </Panel>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: "64%" },
});
