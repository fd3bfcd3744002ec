import { PhotoViewer, type PhotoHandlers } from "@/components/photos";
import { layout } from "@/components/ui";
import { photoName } from "@/locales/wording";
import { isStamped, pictures, type Picture } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { UnstampedPicture } from "./UnstampedPicture";
import type { PhotoMarking } from "./useMarking";

interface MarkablePhotoProps extends Pick<PhotoHandlers, "onSwipe"> {
  draft: Draft;
  picture: Picture;
  marking: PhotoMarking;
}

/** A photo on which a tap drops a pin, once it has been stamped. */
export function MarkablePhoto({ draft, picture, marking, onSwipe }: MarkablePhotoProps) {
  const { pins, editing, select, tap } = marking;
  if (!isStamped(picture)) return <UnstampedPicture draft={draft} shot={picture} />;
  return (
    <PhotoViewer
      inspection={draft}
      photo={picture}
      pins={pins}
      label={photoName(pictures(draft), picture.id)}
      marking={{ pins, selected: editing?.pin, onTap: tap, onMove: editing?.change }}
      onSelect={select}
      onSwipe={editing ? undefined : onSwipe}
      style={layout.fill}
    />
  );
}
