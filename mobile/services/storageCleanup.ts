import type { Context } from "./context";
import type { Logos } from "./logos";
import type { ReferencePhotos } from "./referencePhotos";
import { singleFlight } from "./singleFlight";
import { CHOSEN_LOGO_FOLDER, folderOf, INSPECTIONS_FOLDER } from "./paths";

export const UPLOADED_FILES_BUDGET_BYTES = 500 * 1024 * 1024;

export type StorageCleanup = ReturnType<typeof createStorageCleanup>;

/** Removes from the phone what the server also has, and never anything else. */
export function createStorageCleanup(
  { device, stores }: Context,
  { logos, referencePhotos }: { logos: Logos; referencePhotos: ReferencePhotos },
) {
  const { files } = device;

  const isOnlyOnPhone = (id: string) =>
    Boolean(stores.drafts.get(id) ?? stores.unsent.get(id)) ||
    stores.unreadableKeys().some((key) => key.endsWith(id));

  const uploadedFolders = () =>
    files
      .list(INSPECTIONS_FOLDER)
      .flatMap(({ name: locationId }) =>
        files
          .list(`${INSPECTIONS_FOLDER}/${locationId}`)
          .map((entry) => ({ ...entry, locationId, id: entry.name })),
      )
      .filter(({ id }) => !isOnlyOnPhone(id));

  return {
    /**
     * After a sign-out or a removal from a team. A session also lapses when the server is restored
     * from a backup, and then the files that this phone uploaded may be the last copies.
     */
    async wipeOtherLocations({ keepsUploadedFiles = false } = {}) {
      const isOther = (locationId = "") => !stores.hasAccessTo(locationId);
      await stores.cached.removeWhere((_id, { inspection }) => isOther(inspection.locationId));
      for (const store of [stores.listSavedAt, stores.fleetSyncs, stores.fleetParts]) {
        await store.removeWhere((key) => isOther(key.split(":")[0]));
      }
      const otherFolders = uploadedFolders().filter(
        ({ locationId }) => isOther(locationId) && !keepsUploadedFiles,
      );
      await Promise.all([...otherFolders.map(folderOf), CHOSEN_LOGO_FOLDER].map(files.remove));
      await logos.removeUnused();
      await referencePhotos.wipe();
      await device.images.clearCache();
    },

    trimUploadedFiles: singleFlight(async () => {
      let keptBytes = 0;
      for (const folder of uploadedFolders().sort((a, b) => b.modifiedAt - a.modifiedAt)) {
        keptBytes += folder.bytes;
        if (keptBytes > UPLOADED_FILES_BUDGET_BYTES) await files.remove(folderOf(folder));
      }
    }),
  };
}
