import type { AuthenticatedContext, Context } from "../context";
import type { Transaction, UserRow } from "../models";
import { problems } from "../problems";
import { isManager, requireOperator } from "./access";
import { lockTeam, suspendIfUnmanaged, takeSeat } from "./team";
import { userWithEmail } from "./users";

export type Person = Pick<UserRow, "id" | "email">;

/** Nobody is a manager in one place and an employee in another, so that each user has one role. */
export async function requireCanManage(
  { operatorEmails }: Context,
  tx: Transaction,
  person: Person,
  locationId: string,
) {
  if (operatorEmails.includes(person.email)) throw problems.operatorAsManager();
  await tx.lock(person.id);
  const seats = await tx.memberships.seatsOf(person.id);
  const elsewhere = seats.filter((seat) => seat.locationId !== locationId);
  if (!elsewhere.every(isManager)) throw problems.employedElsewhere();
}

/** Earlier managers keep their seats. A location that had none is active again. */
export async function addManager(
  context: Context,
  tx: Transaction,
  locationId: string,
  email: string,
) {
  const joinedAt = context.clock();
  const person = await userWithEmail(tx, email, joinedAt);
  await requireCanManage(context, tx, person, locationId);
  const hadManager = (await lockTeam(tx, locationId)).some(isManager);
  await takeSeat(tx, { locationId, userId: person.id, role: "manager", joinedAt });
  if (!hadManager) await tx.locations.update(locationId, { status: "active" });
}

/** Undoes `addManager`. */
export function removeManager(
  { models, clock, caller }: AuthenticatedContext,
  locationId: string,
  userId: string,
) {
  requireOperator(caller);
  return models.transaction(async (tx) => {
    await tx.lock(userId);
    const manager = (await lockTeam(tx, locationId))
      .filter(isManager)
      .find(({ id }) => id === userId);
    if (!manager) return;

    const managesOthers = (await tx.memberships.seatsOf(userId)).length > 1;
    if (manager.wasEmployee && !managesOthers) {
      await takeSeat(tx, { locationId, userId, role: "employee", joinedAt: manager.joinedAt });
    } else {
      await tx.memberships.end(locationId, userId, clock());
    }
    await suspendIfUnmanaged(tx, locationId);
  });
}
