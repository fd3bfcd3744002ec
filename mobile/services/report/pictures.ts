import { takenPhotos } from "@onceover/core";
import { fromByteArray } from "base64-js";
import { imageDimensionsFromData } from "image-dimensions";
import { atMost } from "@/device/pictureSize";
import type { Bytes, Drawing, Size } from "@/device/types";
import { SMALL } from "../photos/sizes";
import { comparisonsOf, type ReportFacts, type ReportPictures } from "./content";
import { placeCrop, wantedCrops, type PhotoCopy, type WantedCrop } from "./crops";
import { dataUri } from "./html";

const CROP = { longSide: 400, quality: 0.85 };

/** Each gives null when there is no whole copy of the photo. */
export interface PhotoReaders {
  read: (copy: PhotoCopy) => Promise<Bytes | null>;
  readBase64: (copy: PhotoCopy) => Promise<string | null>;
}

export interface PictureTools extends PhotoReaders {
  drawing: Drawing;
  /** Hears why a picture is left out. */
  onFailure: (error: unknown) => void;
}

const jpegUri = (base64: string) => dataUri("image/jpeg", base64);

function sizeFromHeader(picture: Bytes): Size {
  const header = imageDimensionsFromData(picture);
  if (!header) throw new Error("The picture's header is damaged");
  return { width: header.width, height: header.height };
}

function wantedPhotos(facts: ReportFacts): PhotoCopy[] {
  const { id, photos, previousInspectionId } = facts.record;
  const copy = (inspectionId: string | null, photo?: { id: string }): PhotoCopy[] =>
    inspectionId && photo ? [{ inspectionId, photoId: photo.id, size: "small" }] : [];
  return [
    ...takenPhotos(photos).flatMap((photo) => copy(id, photo)),
    ...comparisonsOf(facts).flatMap(({ before }) => copy(previousInspectionId, before)),
  ];
}

/** Embeds every picture that can be had, at `scale` times its usual resolution. */
export async function gatherPictures(
  facts: ReportFacts,
  { read, readBase64, drawing, onFailure }: PictureTools,
  scale: number,
): Promise<ReportPictures> {
  const pictures: ReportPictures = { photos: new Map(), crops: new Map() };
  const crops = wantedCrops(facts);

  async function readShrunk(copy: PhotoCopy) {
    const bytes = await read(copy);
    if (!bytes) return null;
    const whole = sizeFromHeader(bytes);
    const size = atMost(scale * SMALL.longSide, whole);
    const region = { left: 0, top: 0, ...whole };
    const [smaller = bytes] = await drawing.crop(bytes, [{ ...SMALL, region, size }]);
    return fromByteArray(smaller);
  }

  async function addPhoto(copy: PhotoCopy) {
    const base64 = await (scale < 1 ? readShrunk(copy) : readBase64(copy));
    if (base64) pictures.photos.set(copy.photoId, jpegUri(base64));
  }

  /** All of one photo's crops, so that it is decoded once. */
  async function addCrops(copy: PhotoCopy) {
    const bytes = await read(copy);
    if (!bytes) return;
    const whole = sizeFromHeader(bytes);
    const place = (crop: WantedCrop) => {
      const { region, subject } = placeCrop(crop, whole);
      return { ...CROP, id: crop.id, region, subject, size: atMost(scale * CROP.longSide, region) };
    };
    const placed = crops.filter(({ from }) => from.photoId === copy.photoId).map(place);
    const cut = await drawing.crop(bytes, placed);
    placed.forEach(({ id, subject }, index) => {
      const jpeg = cut[index];
      if (jpeg) pictures.crops.set(id, { source: jpegUri(fromByteArray(jpeg)), subject });
    });
  }

  const cropped = new Map(crops.map(({ from }) => [from.photoId, from]));
  const work = [...[...cropped.values()].map(addCrops), ...wantedPhotos(facts).map(addPhoto)];
  await Promise.all(work.map((each) => each.catch(onFailure)));
  return pictures;
}
