import type { InspectionRecord, TakenPhoto } from "@onceover/core";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "@/components/ui";
import { RADIUS } from "@/constants/theme";
import { DamageRow } from "./DamageRow";
import { pinsOn } from "./Pin";
import { PinnedPhoto } from "./PinnedPhoto";

interface PhotoSheetProps {
  title: string;
  record: InspectionRecord;
  photo: TakenPhoto;
  onClose: () => void;
}

export function PhotoSheet({ title, record, photo, onClose }: PhotoSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <PinnedPhoto record={record} photo={photo} style={{ borderRadius: RADIUS.control }} />
      {pinsOn(record, photo.id).map((pin) => (
        <DamageRow key={pin.id} pin={pin} />
      ))}
      <Button variant="soft" label={t("action.done")} onPress={onClose} />
    </Sheet>
  );
}
