import { pinsOn, PhotoViewer, type PhotoHandlers, type Point } from "@/components/photos";
import { showIfFails, layout } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useEditDraft } from "@/hooks/useDraft";
import { photoName } from "@/locales/wording";
import { withPin, withPinChanged } from "@/services/walkAround";
import type { Draft, DraftPhoto } from "@/stores/draft";

interface MarkablePhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  draft: Draft;
  photo: DraftPhoto;
  selectedId: string | null;
  onSelect: (pinId: string) => void;
}

/** A photo on which a tap drops a pin, and pins can be dragged. */
export function MarkablePhoto({ draft, photo, selectedId, onSelect, onSwipe }: MarkablePhotoProps) {
  const { device } = useServices();
  const edit = useEditDraft(draft);

  async function dropPin(point: Point) {
    const id = device.crypto.randomId();
    await edit(
      withPin({
        ...point,
        id,
        photoId: photo.id,
        type: "scratch",
        isNew: false,
        note: null,
        closeUpPhotoId: null,
      }),
    );
    onSelect(id);
  }

  const pins = pinsOn(draft, photo.id);
  const selected = pins.find(({ id }) => id === selectedId);
  return (
    <PhotoViewer
      inspection={draft}
      photo={photo}
      pins={pins}
      label={photoName(draft.photos, photo.id)}
      marking={{
        pins,
        selected,
        onTap: ({ point, pinId }) => (pinId ? onSelect(pinId) : showIfFails(dropPin(point))),
        onMove: (point) => selected && showIfFails(edit(withPinChanged(selected.id, point))),
      }}
      onSelect={onSelect}
      onSwipe={onSwipe}
      style={layout.fill}
    />
  );
}
