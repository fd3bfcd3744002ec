import { and, desc, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import type { Database } from "./database";
import { isPresent } from "./memberships";
import { newestFirstBy, type Slice } from "./slice";
import {
  companies,
  locations,
  memberships,
  users,
  type CompanyRow,
  type LocationRow,
} from "./tables";
import { contactColumns, type Contact } from "./users";

export interface LocationOverview extends LocationRow {
  company: CompanyRow;
  memberCount: number;
  /** The manager who was named last. */
  manager: Contact | null;
}

const { order, resume } = newestFirstBy(locations.createdAt, locations.id);
const isOnTeam = and(eq(memberships.locationId, locations.id), isPresent);

export const locationModel = (db: Database) => ({
  async add(location: LocationRow) {
    await db.insert(locations).values(location);
  },

  async list({ ids }: { ids?: string[] }, slice: Slice): Promise<LocationOverview[]> {
    const manager = db
      .select(contactColumns)
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(isOnTeam, eq(memberships.role, "manager")))
      .orderBy(desc(memberships.joinedAt))
      .limit(1)
      .as("manager");
    return db
      .select({
        ...getTableColumns(locations),
        company: companies,
        memberCount: db.$count(memberships, isOnTeam),
        manager: { displayName: manager.displayName, email: manager.email },
      })
      .from(locations)
      .innerJoin(companies, eq(companies.id, locations.companyId))
      .leftJoinLateral(manager, sql`true`)
      .where(and(ids && inArray(locations.id, ids), resume(slice)))
      .orderBy(...order)
      .limit(slice.limit);
  },

  async update(id: string, change: Partial<LocationRow>) {
    await db
      .update(locations)
      .set({ ...change, id })
      .where(eq(locations.id, id));
  },
});
