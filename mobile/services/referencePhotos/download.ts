import { takenPhotos, type Inspection } from "@onceover/core";
import type { Bytes } from "@/device/types";
import type { Context } from "../context";
import { photoPaths, referencePaths } from "../paths";
import type { Need } from "./needs";
import { encodeRecord, readFetchedRecord } from "./records";
import type { SavedFiles } from "./savedFiles";

/** Gives a function that fetches whatever the phone still lacks of one need. */
export function createDownload(
  context: Context,
  saved: SavedFiles,
  makeRoom: (bytes: number) => Promise<void>,
) {
  const { device, stores, api } = context;
  const photosById = new Map<string, Inspection["photos"]>();

  async function save({ id, locationId }: Need, path: string, bytes: Bytes) {
    await makeRoom(bytes.length);
    if (stores.hasAccessTo(locationId)) await saved.add(id, path, bytes);
  }

  /** A record is asked for again until all its photos have reached the server. */
  async function photosOf(need: Need) {
    const { id } = need;
    const path = referencePaths(id).record;
    const known = saved.has(id, path)
      ? (photosById.get(id) ?? (await readFetchedRecord(context, id))?.photos)
      : undefined;
    if (known && takenPhotos(known).every(({ remotePath }) => remotePath)) {
      photosById.set(id, known);
      return known;
    }
    const inspection = await api.inspection(id);
    await save(need, path, encodeRecord(inspection));
    return inspection.photos;
  }

  return async function download(need: Need) {
    const { id, steps, photoIds } = need;
    const pathOf = referencePaths(id).photo;
    const isOnPhone = (photoId: string) =>
      saved.has(id, pathOf(photoId)) || device.files.exists(photoPaths(need, photoId).stamped);
    if (stores.unsent.get(id) || (steps.length === 0 && photoIds.every(isOnPhone))) return;

    for (const photo of takenPhotos(await photosOf(need))) {
      const isNeeded = steps.includes(photo.step) || photoIds.includes(photo.id);
      if (isNeeded && photo.remotePath && !isOnPhone(photo.id))
        await save(need, pathOf(photo.id), await api.downloadPhoto(id, photo.id, "medium"));
    }
  };
}
