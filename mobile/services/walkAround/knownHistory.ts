import type { KnownHistory, Vehicle } from "@onceover/core";
import pTimeout from "p-timeout";
import type { Draft } from "@/stores/draft";
import { serverNow } from "@/stores/session";
import type { Context } from "../context";
import type { Fleet } from "../fleet";
import type { EditDraft } from "./editDraft";

/** How long an inspector waits for the server, with a customer waiting for them. */
export const WAIT_FOR_SERVER_MS = 1500;

export type HistoryCheck = ReturnType<typeof createHistoryCheck>;

/** Asks the server what came before a draft: at Start, at every sync, and at Finish. */
export function createHistoryCheck({ stores, log }: Context, fleet: Fleet, edit: EditDraft) {
  const unsentBefore = (draft: Draft) =>
    fleet.unknownToServer(draft).filter(({ id }) => draft.unsentAtStart.includes(id));

  function fetchAsOfStart(draft: Draft): Promise<KnownHistory> {
    const unsent = unsentBefore(draft);

    // Any phone's clock may have been changed, so the odometer has a say too.
    const highestRead = Math.max(...[draft, ...unsent].map(({ mileage }) => mileage ?? 0));
    return fleet.fetchHistory(
      draft,
      {
        asOf: draft.serverStartedAt ?? draft.startedAt,
        isServerTime: Boolean(draft.serverStartedAt),
        after: draft.lastAtStartId ?? undefined,
        mileage: draft.mileage === null ? undefined : highestRead,
      },
      unsent,
    );
  }

  return {
    /** Whatever the server has at Start came before it, so no clock is needed. */
    async atStart(draft: Draft) {
      const history = await fleet.fetchHistory(draft, {}, unsentBefore(draft));
      const serverStartedAt = serverNow(stores.session.getState()).toISOString();
      const lastAtStartId = history.previousInspectionId;
      await edit(draft.id, { ...history, lastAtStartId, serverStartedAt });
    },

    atSync: async (draft: Draft) => edit(draft.id, await fetchAsOfStart(draft)),

    /** Gives nothing when the server does not answer in time. */
    async atFinish(draft: Draft): Promise<KnownHistory | undefined> {
      if (!stores.runtime.getState().isOnline) return;
      try {
        return await pTimeout(fetchAsOfStart(draft), { milliseconds: WAIT_FOR_SERVER_MS });
      } catch (error) {
        log.add("Confirming a car's history", error);
      }
    },
  };
}

/** Whether the car has been inspected since this draft was started. */
export const isOvertaken = (draft: Draft, { lastInspection }: Vehicle): boolean =>
  draft.laterInspection !== null ||
  (lastInspection !== null &&
    lastInspection.id !== draft.previousInspectionId &&
    Date.parse(lastInspection.orderedAt) > Date.parse(draft.serverStartedAt ?? draft.startedAt));
