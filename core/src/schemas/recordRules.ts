import { LIMITS } from "../limits";
import { findStep } from "../steps";
import { takenPhotos, type Damage, type Photo } from "./photos";

interface Parts {
  id: string;
  photos: Photo[];
  damages: Damage[];
}

const areDistinct = (values: unknown[]) => new Set(values).size === values.length;

const stepOf = (photos: Photo[], photoId: string) =>
  takenPhotos(photos).find(({ id }) => id === photoId)?.step;

/** How a record's photos and pins must fit together. */
export const RECORD_RULES: { path: string; message: string; holds: (record: Parts) => boolean }[] =
  [
    {
      path: "photos",
      message: "At least one photo must be taken",
      holds: ({ photos }) => takenPhotos(photos).length > 0,
    },
    {
      path: "photos",
      message: "Each photo needs an id of its own",
      holds: ({ id, photos }) => areDistinct([id, ...photos.map((photo) => photo.id)]),
    },
    {
      path: "photos",
      message: "A step can appear only once",
      holds: ({ photos }) => areDistinct(photos.map(({ step }) => step).filter(findStep)),
    },
    {
      path: "photos",
      message: `At most ${LIMITS.extraPhotos} extra photos are allowed`,
      holds: ({ photos }) =>
        photos.filter(({ step }) => step === "extra").length <= LIMITS.extraPhotos,
    },
    {
      path: "damages",
      message: "Each pin needs an id of its own",
      holds: ({ damages }) => areDistinct(damages.map(({ id }) => id)),
    },
    {
      path: "damages",
      message: "A pin must be on a photo that was taken",
      holds: ({ photos, damages }) => damages.every(({ photoId }) => stepOf(photos, photoId)),
    },
    {
      path: "damages",
      message: "A pin's close-up must be one of the record's close-up photos",
      holds: ({ photos, damages }) =>
        damages.every(({ closeUpPhotoId: id }) => id === null || stepOf(photos, id) === "close_up"),
    },
  ];
