import { isMemberOf, type SessionState } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";
import type { Account } from "../account";
import type { Context } from "../context";
import type { StorageCleanup } from "../storageCleanup";
import { singleFlight } from "../singleFlight";
import { createLanes } from "./lanes";
import { partsOf } from "./parts";
import { createSender, type Collaborators } from "./sender";

export { partsOf };

/** The team sees a location's unsent work; someone who has left it sees only their own. */
export const isVisibleTo =
  (session: SessionState) =>
  ({ record }: Unsent) =>
    isMemberOf(session, record.locationId) || record.createdBy === session.user?.id;

/** All that is left of it was turned down, so it waits for the user's Retry. */
function isStuck({ record, confirmedFileIds, refusals }: Unsent): boolean {
  const refused = refusals.map(({ fileId }) => fileId);
  const isSettled = ({ photoId }: { photoId: string }) =>
    [...confirmedFileIds, ...refused].includes(photoId);
  return refused.includes(null) || (refused.length > 0 && partsOf(record).every(isSettled));
}

/** The queue is no list of its own: it is whatever in the unsent store lacks a confirmation. */
export function createUploads(
  context: Context,
  others: Collaborators & { account: Account; storageCleanup: StorageCleanup },
) {
  const { unsent, hasAccessTo, log } = context.stores;
  const lanes = createLanes(context.stores, others.account);
  const send = createSender(context, others, lanes);

  const sendOnce = singleFlight(async (id: string) => {
    const waiting = unsent.get(id);
    if (waiting) await send(waiting);
  });

  /** Tries all that waits, oldest first. What fails stays for the next call. */
  async function flush() {
    const ids = unsent
      .all()
      .filter((each) => hasAccessTo(each.record.locationId) && !isStuck(each))
      .sort((a, b) => Date.parse(a.orderedAt) - Date.parse(b.orderedAt))
      .map(({ record }) => record.id);
    lanes.reopen();
    await Promise.all(ids.map((id) => sendOnce(id).catch(log.failed("Uploading an inspection"))));
    const hasUploadedSome = ids.some((id) => !unsent.get(id));
    if (hasUploadedSome)
      await others.storageCleanup.trimUploadedFiles().catch(log.failed("Trimming uploaded files"));
  }

  return {
    flush,
    async retry(ids: string[]) {
      await Promise.all(ids.map((id) => unsent.update(id, () => ({ refusals: [] }))));
      await flush();
    },
  };
}
