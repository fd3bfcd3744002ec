import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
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
import type { Contact } from "./users";

export interface LocationOverview extends LocationRow {
  company: CompanyRow;
  memberCount: number;
  /** The one who was named last comes first. */
  managers: (Contact & { id: string })[];
}

interface Filter {
  ids?: string[];
  /** Each is part of the store's details, its company's name, or a manager's name or address. */
  words?: string[];
}

const { order, resume } = newestFirstBy(locations.createdAt, locations.id);
const isOnTeam = and(eq(memberships.locationId, locations.id), isPresent);

const fromManagers = sql`
  from ${memberships} m join ${users} u on u.id = m.user_id
  where m.location_id = ${locations}.id and m.role = 'manager' and m.left_at is null
  order by m.joined_at desc`;

const managersAsJson = sql<LocationOverview["managers"]>`to_json(array(
  select json_build_object('id', u.id, 'displayName', u.display_name, 'email', u.email)
  ${fromManagers}
))`;

const searchedText = sql`concat_ws(' ',
  ${locations.name}, ${locations.address}, ${locations.phone}, ${companies.name},
  array_to_string(array(select u.display_name || ' ' || u.email ${fromManagers}), ' ')
)`;

const mentions = (word: string) => sql`strpos(lower(${searchedText}), lower(${word})) > 0`;

export const locationModel = (db: Database) => ({
  async add(location: LocationRow) {
    await db.insert(locations).values(location);
  },

  async list({ ids, words = [] }: Filter, slice: Slice): Promise<LocationOverview[]> {
    return db
      .select({
        ...getTableColumns(locations),
        company: companies,
        memberCount: db.$count(memberships, isOnTeam),
        managers: managersAsJson,
      })
      .from(locations)
      .innerJoin(companies, eq(companies.id, locations.companyId))
      .where(and(ids && inArray(locations.id, ids), ...words.map(mentions), resume(slice)))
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
