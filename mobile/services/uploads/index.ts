import { isMemberOf, type SessionState } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import type { Housekeeping } from "../housekeeping";
import { oneAtATime } from "../oneAtATime";
import { partsOf } from "./parts";
import { createSender, type Collaborators, type Round } from "./sender";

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
  others: Collaborators & { housekeeping: Housekeeping },
) {
  const { unsent, session, live } = context.stores;
  const send = createSender(context, others);
  let round: Round = { isCalledOff: false };

  // What one user queued must not go out with the next user's token.
  live.subscribe((now, before) => {
    if (now.token !== before.token) round.isCalledOff = true;
  });

  const sendOnce = oneAtATime(async (id: string) => {
    const record = unsent.get(id)?.record;
    if (!record) return;
    live.setState(({ sending }) => ({ sending: { ...sending, [id]: true } }));
    try {
      await send(record, round);
    } finally {
      live.setState(({ sending: { [id]: ended, ...sending } }) => ({ sending }));
    }
  });

  /** Tries all that waits, oldest first. What fails stays for the next call. */
  async function flush() {
    const waiting = unsent
      .all()
      .filter((each) => isMemberOf(session.getState(), each.record.locationId) && !isStuck(each))
      .sort((a, b) => Date.parse(a.orderedAt) - Date.parse(b.orderedAt));
    if (waiting.length === 0 || !live.getState().token) return;
    if (round.isCalledOff) round = { isCalledOff: false };
    await Promise.allSettled(waiting.map(({ record }) => sendOnce(record.id)));
    if (waiting.some(({ record }) => !unsent.get(record.id)))
      await others.housekeeping.trimUploadedFiles();
  }

  return {
    flush,
    async retry(ids: string[]) {
      await Promise.all(ids.map((id) => unsent.update(id, () => ({ refusals: [] }))));
      await flush();
    },
  };
}
