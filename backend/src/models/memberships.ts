import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Database } from "./database";
import { newestFirstBy, type Slice } from "./slice";
import { locations, memberships, users, type MembershipRow } from "./tables";
import { contactColumns } from "./users";

/** A user's present place on one location's team. */
export interface Seat extends Pick<MembershipRow, "locationId" | "role"> {
  companyId: string;
}

export const isPresent = isNull(memberships.leftAt);

/** The seats of the user in the surrounding query, oldest first. */
export const seatsAsJson = sql<Seat[]>`to_json(array(
  select json_build_object('locationId', l.id, 'companyId', l.company_id, 'role', m.role)
  from ${memberships} m join ${locations} l on l.id = m.location_id
  where m.user_id = ${users}.id and m.left_at is null
  order by m.joined_at, l.id
))`;

const { order, resume } = newestFirstBy(memberships.joinedAt, memberships.userId);

const isOf = (locationId: string, userId: string) =>
  and(eq(memberships.locationId, locationId), eq(memberships.userId, userId));

const members = (db: Database) =>
  db
    .select({
      id: users.id,
      ...contactColumns,
      role: memberships.role,
      wasEmployee: memberships.wasEmployee,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId));

export const membershipModel = (db: Database) => ({
  /** Seats a user, also one who sat here before or in another role. */
  async begin(membership: Omit<MembershipRow, "leftAt">) {
    await db
      .insert(memberships)
      .values(membership)
      .onConflictDoUpdate({
        target: [memberships.locationId, memberships.userId],
        set: { ...membership, leftAt: null },
      });
  },

  async end(locationId: string, userId: string, leftAt: Date) {
    await db
      .update(memberships)
      .set({ leftAt })
      .where(and(isOf(locationId, userId), isPresent));
  },

  async seatsOf(userId: string): Promise<Seat[]> {
    const [row] = await db.select({ seats: seatsAsJson }).from(users).where(eq(users.id, userId));
    return row?.seats ?? [];
  },

  async lastLocationLeftBy(userId: string) {
    const [location] = await db
      .select({ id: locations.id, name: locations.name })
      .from(memberships)
      .innerJoin(locations, eq(locations.id, memberships.locationId))
      .where(and(eq(memberships.userId, userId), isNotNull(memberships.leftAt)))
      .orderBy(desc(memberships.leftAt))
      .limit(1);
    return location;
  },

  async listTeam(locationId: string, slice: Slice) {
    return members(db)
      .where(and(eq(memberships.locationId, locationId), isPresent, resume(slice)))
      .orderBy(...order)
      .limit(slice.limit);
  },

  async findPresentOrPast(locationId: string, userId: string) {
    const [row] = await members(db).where(isOf(locationId, userId));
    return row;
  },
});
