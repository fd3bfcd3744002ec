import { randomUUID } from "node:crypto";
import type { Invite, Page, PageQuery, User } from "@onceover/core";
import { addHours } from "date-fns";
import type { AuthenticatedContext } from "../context";
import type { InviteRow } from "../models";
import { problems } from "../problems";
import { requireManager } from "./access";
import { readPage } from "./paging";
import { newInviteCode } from "./secrets";
import { takeSeat } from "./team";
import { presentUser } from "./users";

const INVITE_DAYS = 7;

const presentInvite = ({ code, locationId, expiresAt, usedBy }: InviteRow): Invite => ({
  code,
  locationId,
  role: "employee",
  expiresAt: expiresAt.toISOString(),
  usedBy,
});

/** A full location may make one too: a seat can be free by the time that it is redeemed. */
export async function createInvite(
  { models, clock, caller }: AuthenticatedContext,
  locationId: string,
) {
  requireManager(caller, locationId);
  const expiresAt = addHours(clock(), INVITE_DAYS * 24);
  const invite = { id: randomUUID(), code: newInviteCode(), locationId, expiresAt, usedBy: null };
  await models.invites.add(invite);
  return presentInvite(invite);
}

export function listInvites(
  { models, clock, caller }: AuthenticatedContext,
  locationId: string,
  query: PageQuery,
): Promise<Page<Invite>> {
  requireManager(caller, locationId);
  return readPage(query, {
    read: (slice) => models.invites.listOpen(locationId, clock(), slice),
    positionOf: ({ expiresAt, id }) => ({ at: expiresAt, id }),
    present: presentInvite,
  });
}

export function revokeInvite(
  { models, caller }: AuthenticatedContext,
  locationId: string,
  code: string,
) {
  requireManager(caller, locationId);
  return models.invites.remove(locationId, code);
}

export function redeemInvite(
  { models, clock, caller }: AuthenticatedContext,
  code: string,
): Promise<User> {
  if (caller.isOperator) throw problems.notForOperators();
  const userId = caller.id;
  return models.transaction(async (tx) => {
    await tx.lock(userId);
    if ((await tx.memberships.seatsOf(userId)).length > 0) throw problems.alreadyOnTeam();

    await tx.lock(code);
    const invite = await tx.invites.findOpen(code, clock());
    if (!invite) throw problems.unknownInvite();

    const { locationId } = invite;
    await takeSeat(tx, { locationId, userId, role: "employee", joinedAt: clock() });
    await tx.invites.spend(code, userId);
    return presentUser({ ...caller, seats: await tx.memberships.seatsOf(userId) });
  });
}
