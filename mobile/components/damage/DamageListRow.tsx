import type { KnownDamage } from "@onceover/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PhotoCrop } from "@/components/photos";
import { Row, Text } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { damageTitle, sinceText } from "@/locales/damageWording";

interface DamageListRowProps {
  mark: KnownDamage;
  locationId: string;
  /** Made in the inspection that is on screen, and so shown unmarked and undated. */
  isFresh?: boolean;
  badge?: ReactNode;
  onPress: () => void;
}

export function DamageListRow({ mark, locationId, isFresh, badge, onPress }: DamageListRowProps) {
  return (
    <Row
      leading={
        <PhotoCrop
          inspection={{ id: mark.inspectionId, locationId }}
          photo={{ id: mark.photoId }}
          pin={mark}
          hasRing={!isFresh}
          style={styles.crop}
        />
      }
      title={damageTitle(mark)}
      detail={isFresh ? undefined : sinceText(mark)}
      badge={badge}
      onPress={onPress}
    >
      {mark.note ? (
        <Text variant="caption" color="quiet" numberOfLines={isFresh ? 2 : 1}>
          {mark.note}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  crop: { width: 64, height: 48, borderRadius: RADIUS.tile },
});
