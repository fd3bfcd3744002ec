import type { Caller, Context } from "../context";
import type { Seat, UserRow } from "../models";
import { problems } from "../problems";

/** An operator sees no location's work, even one who was on a team before being named. */
export function asCaller({ operatorEmails }: Context, user: UserRow, seats: Seat[]): Caller {
  const isOperator = operatorEmails.includes(user.email);
  return { ...user, isOperator, seats: isOperator ? [] : seats };
}

export const isManager = ({ role }: Pick<Seat, "role">): boolean => role === "manager";

export const locationIdsOf = (caller: Caller): string[] =>
  caller.seats.map(({ locationId }) => locationId);

/** The location that the user last chose, while they still belong to it; otherwise their first. */
export function currentLocationOf(caller: Caller): string | null {
  const ids = locationIdsOf(caller);
  return ids.find((id) => id === caller.currentLocationId) ?? ids[0] ?? null;
}

/** The one check on a location's data. To outsiders, the `thing` asked for does not exist. */
export function requireMember(caller: Caller, locationId: string | null, thing = "location"): Seat {
  const seat = caller.seats.find((each) => each.locationId === locationId);
  if (!seat) throw problems.notFound(thing);
  return seat;
}

export function requireManager(caller: Caller, locationId: string | null, thing?: string): void {
  if (!isManager(requireMember(caller, locationId, thing))) throw problems.managersOnly();
}

/** The location that a list is about: the one asked for, or else the caller's current one. */
export const listedLocation = (caller: Caller, asked: string | undefined): string =>
  requireMember(caller, asked ?? currentLocationOf(caller)).locationId;

export function requireOperator(caller: Caller): void {
  if (!caller.isOperator) throw problems.operatorsOnly();
}
