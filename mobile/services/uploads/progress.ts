import type { Inspection } from "@onceover/core";
import type { Stores } from "@/stores";
import type { Unsent } from "@/stores/unsent";
import { isDeleted, isRefusal } from "../api";
import { errorMessage, UserFacingError } from "../errors";
import type { Fleet } from "../fleet";
import type { History } from "../history";
import { filesOnServer } from "./parts";

/** Keeps the phone's account of how far each upload has come. */
export function createProgress({ unsent, runtime, log }: Stores, fleet: Fleet, history: History) {
  // The server knows what it has, so a full disk must not stop the uploads that would free it.
  const note = (id: string, change: (current: Unsent) => Partial<Unsent>) =>
    unsent.update(id, change).catch(log.failed("Saving an upload's progress"));
  const isCounted = ({ id }: Inspection) => unsent.get(id)?.isRecordConfirmed !== false;

  return {
    async whileSending(id: string, work: () => Promise<void>) {
      runtime.setState(({ sending }) => ({ sending: { ...sending, [id]: true } }));
      await work().finally(() =>
        runtime.setState(({ sending: { [id]: ended, ...sending } }) => ({ sending })),
      );
    },

    async recordArrived(inspection: Inspection) {
      try {
        if (!isCounted(inspection)) await fleet.applyInspection(inspection);
      } catch (error) {
        log.add("Saving a car", error);
        // Left unconfirmed, its reading goes on counting as one of this phone's own.
        return;
      }
      await note(inspection.id, () => ({
        isRecordConfirmed: true,
        orderedAt: inspection.orderedAt,
        confirmedFileIds: filesOnServer(inspection),
      }));
    },

    fileArrived: (id: string, fileId: string) =>
      note(id, ({ confirmedFileIds }) => ({ confirmedFileIds: [...confirmedFileIds, fileId] })),

    /** Puts a part that will never pass as it is on the retry list, and passes the failure on. */
    failed: (id: string, fileId: string | null) => async (error: unknown) => {
      if ((isRefusal(error) && !isDeleted(error)) || error instanceof UserFacingError) {
        const refusal = { fileId, reason: errorMessage(error) };
        await note(id, ({ refusals }) => ({ refusals: [...refusals, refusal] }));
      }
      throw error;
    },

    async allArrived(inspection: Inspection) {
      const wasCounted = isCounted(inspection);
      await history.cache([inspection]);
      await unsent.remove(inspection.id);
      if (!wasCounted) await fleet.applyInspection(inspection);
    },
  };
}
