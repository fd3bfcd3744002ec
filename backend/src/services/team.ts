import { LIMITS, type Member, type Page, type PageQuery } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { MembershipRow, Transaction } from "../models";
import { problems } from "../problems";
import { isManager, requireManager } from "./access";
import { readPage } from "./paging";

/** A location's members, who stay as they are until the transaction ends. */
export async function lockTeam(tx: Transaction, locationId: string) {
  await tx.lock(locationId);
  return tx.memberships.listTeam(locationId, { limit: LIMITS.seats });
}

export async function takeSeat(
  tx: Transaction,
  membership: Omit<MembershipRow, "leftAt" | "wasEmployee">,
) {
  const team = await lockTeam(tx, membership.locationId);
  const seat = team.find(({ id }) => id === membership.userId);
  if (!seat && team.length >= LIMITS.seats) throw problems.locationFull();
  const wasEmployee = seat !== undefined && (seat.wasEmployee || !isManager(seat));
  await tx.memberships.begin({ ...membership, wasEmployee });
}

export async function suspendIfUnmanaged(tx: Transaction, locationId: string) {
  if ((await lockTeam(tx, locationId)).some(isManager)) return;
  await tx.locations.update(locationId, { status: "suspended" });
  // The free seat is kept for the next manager.
  await tx.invites.removeAllOf(locationId);
}

export function listMembers(
  { models, caller }: AuthenticatedContext,
  locationId: string,
  query: PageQuery,
): Promise<Page<Member>> {
  requireManager(caller, locationId);
  return readPage(query, {
    read: (slice) => models.memberships.listTeam(locationId, slice),
    positionOf: ({ joinedAt, id }) => ({ at: joinedAt, id }),
    present: ({ joinedAt, wasEmployee, ...member }) => member,
  });
}

export function removeMember(
  { models, clock, caller }: AuthenticatedContext,
  locationId: string,
  userId: string,
) {
  requireManager(caller, locationId);
  return models.transaction(async (tx) => {
    const others = (await lockTeam(tx, locationId)).filter(({ id }) => id !== userId);
    if (!others.some(isManager)) throw problems.lastManager();
    const member = await tx.memberships.findPresentOrPast(locationId, userId);
    if (!member) throw problems.notFound("member");
    await tx.memberships.end(locationId, userId, clock());
  });
}
