import { and, eq, getTableColumns, isNotNull, lt, sql } from "drizzle-orm";
import type { Database } from "./database";
import { newestFirstBy, type Slice } from "./slice";
import { companies, locationRequests as requests, users, type LocationRequestRow } from "./tables";
import { contactColumns, type Contact } from "./users";

export interface RequestWithRequester extends LocationRequestRow {
  requester: Contact;
}

type Filter = Partial<Pick<LocationRequestRow, "requesterId" | "status">>;

const { order, resume } = newestFirstBy(requests.createdAt, requests.id);

const withRequesters = (db: Database) =>
  db
    .select({
      ...getTableColumns(requests),
      companyName: sql<string>`coalesce(${companies.name}, ${requests.companyName})`,
      requester: contactColumns,
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.requesterId))
    .leftJoin(companies, eq(companies.id, requests.companyId));

export const locationRequestModel = (db: Database) => ({
  async add(request: LocationRequestRow) {
    await db.insert(requests).values(request);
  },

  async find(id: string): Promise<RequestWithRequester | undefined> {
    const [row] = await withRequesters(db).where(eq(requests.id, id));
    return row;
  },

  async list({ requesterId, status }: Filter, slice: Slice): Promise<RequestWithRequester[]> {
    const isTheirs = requesterId ? eq(requests.requesterId, requesterId) : undefined;
    return withRequesters(db)
      .where(and(isTheirs, status && eq(requests.status, status), resume(slice)))
      .orderBy(...order)
      .limit(slice.limit);
  },

  async update(id: string, change: Partial<LocationRequestRow>) {
    await db.update(requests).set(change).where(eq(requests.id, id));
  },

  async dropRejectedLogos(madeBefore: Date) {
    const isOld = lt(requests.createdAt, madeBefore);
    await db
      .update(requests)
      .set({ logoId: null })
      .where(and(eq(requests.status, "rejected"), isOld, isNotNull(requests.logoId)));
  },

  async removeAllOf(requesterId: string) {
    await db.delete(requests).where(eq(requests.requesterId, requesterId));
  },
});
