import { isMemberOf, type SessionState } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import { lanesInUse, pauseOf } from "./nextStep";
import { partsOf } from "./parts";
import { createRunner } from "./runner";
import { createSender, type Collaborators } from "./sender";
import { createSentCopies } from "./sentCopies";
import { reopened, uploadOf, withoutPauses } from "./state";

export { partsOf };

/** The team sees a location's unsent work; someone who has left it sees only their own. */
export const isVisibleTo =
  (session: SessionState) =>
  ({ record }: Unsent) =>
    isMemberOf(session, record.locationId) || record.createdBy === session.user?.id;

/** Sends whatever the unsent store holds. */
export function createUploads(context: Context, others: Collaborators) {
  const { unsent, runtime } = context.stores;
  const { queue, sendDue, keepSending } = createRunner(
    context.stores,
    createSender(context, others),
  );
  const sentCopies = createSentCopies(context, others.history);

  others.history.onServerLacks(async (inspection) => {
    await sentCopies.queueAgain(inspection);
    void sendDue();
  });

  /** Tries at once, whatever pause is on. What fails stays for later. */
  function flush() {
    queue.setState(withoutPauses);
    return sendDue();
  }

  /** A connection that died with the signal would otherwise hold up the queue for minutes. */
  const dropStalled = () =>
    runtime.setState(({ stallChecks }) => ({ stallChecks: stallChecks + 1 }));

  async function reopen(ids: string[], change: (current: Unsent) => Partial<Unsent>) {
    for (const id of ids.filter((each) => unsent.get(each)?.refusals.length)) {
      await unsent.update(id, change);
      queue.setState((state) => reopened(state, id));
    }
    dropStalled();
    await flush();
  }

  return {
    flush,
    sendDue,
    keepSending,
    dropStalled,
    checkSent: sentCopies.check,

    /** Sends again what was refused. */
    retry: (ids: string[]) => reopen(ids, () => ({ refusals: [] })),

    /** Gives up these photos, so that the upload can end without them. */
    acceptLoss: (id: string, photoIds: string[]) =>
      reopen([id], ({ refusals, lostFileIds }) => ({
        refusals: refusals.filter(({ fileId }) => !photoIds.some((lost) => lost === fileId)),
        lostFileIds: [...lostFileIds, ...photoIds],
      })),

    /** Tells of any change in the two below. */
    subscribe: queue.subscribe,
    isSending: (id: string) => lanesInUse(uploadOf(queue.getState(), id)).length > 0,
    pauseOf: (id: string) => pauseOf(queue.getState(), id, Date.now()),
  };
}
