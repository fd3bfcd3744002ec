import { LIMITS, recordSchema } from "@onceover/core";
import { FORMAT_VERSION, migrate } from "@/stores/migrations";
import { newUnsent, unsentSchema, type Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import type { History } from "../history";
import { folderOf, INSPECTIONS_FOLDER, type InspectionRef } from "../paths";
import { freezeLetterhead } from "../report/frozenLetterhead";
import { partsOf } from "./parts";

const pathOf = (inspection: InspectionRef) => `${folderOf(inspection)}/upload.json`;

/** Beside its files, a record lasts exactly as long as they do, whatever the lists drop. */
export const keepWithFiles = ({ device: { files } }: Context, value: Unsent) =>
  files.write(
    pathOf(value.record),
    new TextEncoder().encode(JSON.stringify({ version: FORMAT_VERSION, value })),
  );

/** The phone's copies of what it has uploaded, which are the last ones after a restore. */
export function createSentCopies(context: Context, history: History) {
  const { device, stores, api, log } = context;
  const { files } = device;

  async function readKept(inspection: InspectionRef): Promise<Unsent> {
    const text = new TextDecoder().decode(await files.read(pathOf(inspection)));
    return unsentSchema.parse(migrate("unsent", JSON.parse(text)));
  }

  /** For files with no record beside them, as a full disk or the first release leaves them. */
  async function rebuildFromList({ id, locationId }: InspectionRef): Promise<Unsent | undefined> {
    const listed = stores.cached.get(id)?.inspection;
    const location = stores.session.getState().locations.find((each) => each.id === locationId);
    if (!listed || !location || !partsOf(listed).every(({ path }) => files.exists(path))) return;
    const letterhead = await freezeLetterhead(context, listed, location);
    return newUnsent(recordSchema.parse(listed), letterhead, listed.orderedAt);
  }

  /** Puts one back in the queue, when the server lacks these of its files, or else all of it. */
  async function queueAgain(inspection: InspectionRef, missingFileIds?: string[]) {
    const sent = await (files.exists(pathOf(inspection)) ? readKept : rebuildFromList)(inspection);
    if (!sent || stores.unsent.get(inspection.id)) return;
    if (missingFileIds?.every((id) => sent.lostFileIds.includes(id))) return;
    const progress = { isRecordConfirmed: Boolean(missingFileIds), confirmedFileIds: [] };
    await stores.unsent.put(inspection.id, { ...sent, ...progress });
  }

  async function checkSome(locationId: string, ids: string[]) {
    const queued = stores.unsent.getState();
    const { deletedIds, unknownIds, incomplete } = await api.checkCopies({ locationId, ids });
    for (const id of deletedIds) await history.removeFromPhone({ id, locationId });
    const unknown = unknownIds.map((id) => ({ id, missingFileIds: undefined }));
    for (const { id, missingFileIds } of [...unknown, ...incomplete]) {
      if (queued[id]) continue;
      await queueAgain({ id, locationId }, missingFileIds).catch(log.failed("Queueing again"));
    }
  }

  return {
    queueAgain,

    /** Drops the files of deleted inspections, and queues those that the server has lost. */
    async check() {
      for (const { id: locationId } of stores.session.getState().locations) {
        const folders = files.list(`${INSPECTIONS_FOLDER}/${locationId}`);
        const ids = folders.map(({ name }) => name).filter((id) => !stores.drafts.get(id));
        while (ids.length > 0) await checkSome(locationId, ids.splice(0, LIMITS.largestPageSize));
      }
    },
  };
}
