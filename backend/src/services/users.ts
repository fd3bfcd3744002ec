import { randomUUID } from "node:crypto";
import type { ProfileChange, User } from "@onceover/core";
import type { AuthenticatedContext, Caller } from "../context";
import type { Queries } from "../models";
import { currentLocationOf, isManager, locationIdsOf, requireMember } from "./access";
import { suspendIfUnmanaged } from "./team";

export function presentUser(caller: Caller): User {
  const teamRole = caller.seats.some(isManager) ? "manager" : "employee";
  return {
    id: caller.id,
    email: caller.email,
    displayName: caller.displayName,
    role: caller.isOperator ? "operator" : teamRole,
    locationIds: locationIdsOf(caller),
    currentLocationId: currentLocationOf(caller),
    createdAt: caller.createdAt.toISOString(),
  };
}

/** An account begins the first time that its address signs in or is named a manager. */
export const userWithEmail = ({ users }: Queries, email: string, now: Date) =>
  users.findOrAdd({
    id: randomUUID(),
    email,
    displayName: "",
    currentLocationId: null,
    createdAt: now,
  });

export async function changeProfile(
  { models, caller }: AuthenticatedContext,
  change: ProfileChange,
): Promise<User> {
  if (change.currentLocationId) requireMember(caller, change.currentLocationId);
  await models.users.update(caller.id, change);
  return presentUser({ ...caller, ...change });
}

export function deleteAccount({
  models,
  clock,
  caller: { id },
}: AuthenticatedContext): Promise<void> {
  return models.transaction(async (tx) => {
    await tx.lock(id);
    const seats = await tx.memberships.seatsOf(id);
    for (const locationId of seats.map((seat) => seat.locationId).sort()) {
      await tx.lock(locationId);
      await tx.memberships.end(locationId, id, clock());
      await suspendIfUnmanaged(tx, locationId);
    }
    await tx.locationRequests.removeAllOf(id);
    await tx.sessions.removeAllOf(id);
    // Reports refer to the row, so it stays, with nothing that names the person or can sign in.
    await tx.users.update(id, { email: id, displayName: "", currentLocationId: null });
  });
}
