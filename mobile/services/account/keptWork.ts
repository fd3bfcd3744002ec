import type { Draft } from "@/stores/draft";
import { isMemberOf, type KeptWork, type SessionState } from "@/stores/session";
import type { Unsent } from "@/stores/unsent";
import { isVisibleTo } from "../uploads";

/** Counts the drafts and unsent inspections of the user's teams, and their own from any other. */
export function countKeptWork(session: SessionState, drafts: Draft[], unsent: Unsent[]): KeptWork {
  const isTheirs = ({ locationId, startedBy }: Draft) =>
    isMemberOf(session, locationId) || (startedBy !== null && startedBy.id === session.user?.id);
  return {
    drafts: drafts.filter(isTheirs).length,
    unsent: unsent.filter(isVisibleTo(session)).length,
  };
}
