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

export async function takeSeat(tx: Transaction, membership: Omit<MembershipRow, "leftAt">) {
  const team = await lockTeam(tx, membership.locationId);
  const others = team.filter(({ id }) => id !== membership.userId);
  if (others.length >= LIMITS.seats) throw problems.locationFull();
  await tx.memberships.begin(membership);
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
    present: ({ joinedAt, ...member }) => member,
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
