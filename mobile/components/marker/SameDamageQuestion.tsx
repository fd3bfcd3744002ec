import type { KnownDamage } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotoCrop } from "@/components/photos";
import { Button, Inline, layout, Row, Text } from "@/components/ui";
import { dayText } from "@/locales/wording";
import { MarkerPanel } from "./MarkerPanel";
import type { PinEditing } from "./useMarking";

interface SameDamageQuestionProps {
  locationId: string;
  known: KnownDamage[];
  editing: PinEditing;
}

/** Keeps old damage from being recorded again, and charged to the wrong renter. */
export function SameDamageQuestion({ locationId, known, editing }: SameDamageQuestionProps) {
  const { t } = useTranslation();
  const differsFromIds = [...editing.pin.differsFromIds, ...known.map(({ id }) => id)];
  return (
    <MarkerPanel
      footer={
        <Inline>
          <Button
            variant="soft"
            label={t("marker.different")}
            onPress={() => editing.change({ differsFromIds })}
            style={layout.fill}
          />
          <Button label={t("marker.same")} onPress={editing.remove} style={layout.fill} />
        </Inline>
      }
    >
      <Text role="heading" variant="title">
        {t("marker.sameTitle")}
      </Text>
      {known.map((mark) => (
        <Row
          key={mark.id}
          leading={
            <PhotoCrop
              inspection={{ id: mark.inspectionId, locationId }}
              photo={{ id: mark.photoId }}
              pin={mark}
              hasRing
              style={styles.crop}
            />
          }
          title={t(`damage.${mark.type}`)}
          detail={t("marker.knownSince", { day: dayText(mark.recordedAt) })}
        >
          {mark.note !== null && <Text variant="caption">{mark.note}</Text>}
        </Row>
      ))}
    </MarkerPanel>
  );
}

const styles = StyleSheet.create({
  crop: { width: "50%", aspectRatio: 4 / 3, alignSelf: "flex-start" },
});
