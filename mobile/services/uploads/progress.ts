import type { Inspection } from "@onceover/core";
import type { Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import type { Fleet } from "../fleet";
import type { History } from "../history";
import { filesOnServer } from "./parts";
import { keepWithFiles } from "./sentCopies";

/** Keeps the phone's account of how far each upload has come. */
export function createProgress(context: Context, fleet: Fleet, history: History) {
  const { unsent, log } = context.stores;
  // The server knows what it has, so a full disk must not stop the uploads that would free it.
  const note = (id: string, change: (current: Unsent) => Partial<Unsent>) =>
    unsent.update(id, change).catch(log.failed("Saving an upload's progress"));
  const isCounted = ({ id }: Inspection) => unsent.get(id)?.isRecordConfirmed !== false;

  return {
    async recordArrived(inspection: Inspection) {
      await history.cache([inspection]);
      try {
        if (!isCounted(inspection)) await fleet.applyInspection(inspection);
      } catch (error) {
        log.add("Saving a car", error);
        // Left unconfirmed, its reading goes on counting as one of this phone's own.
        return;
      }
      const confirmedFileIds = filesOnServer(inspection);
      await note(inspection.id, ({ refusals }) => ({
        isRecordConfirmed: true,
        orderedAt: inspection.orderedAt,
        confirmedFileIds,
        refusals: refusals.filter(({ fileId }) => fileId && !confirmedFileIds.includes(fileId)),
      }));
    },

    fileArrived: (id: string, fileId: string) =>
      note(id, ({ confirmedFileIds }) => ({ confirmedFileIds: [...confirmedFileIds, fileId] })),

    async allArrived(inspection: Inspection) {
      const [sent, wasCounted] = [unsent.get(inspection.id), isCounted(inspection)];
      if (sent) await keepWithFiles(context, sent).catch(log.failed("Keeping an uploaded record"));
      await unsent.remove(inspection.id);
      if (!wasCounted) await fleet.applyInspection(inspection);
    },
  };
}
