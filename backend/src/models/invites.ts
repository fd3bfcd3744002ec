import { and, eq, gt, isNull, lt } from "drizzle-orm";
import type { Database } from "./database";
import { newestFirstBy, type Slice } from "./slice";
import { invites, type InviteRow } from "./tables";

const { order, resume } = newestFirstBy(invites.expiresAt, invites.id);

const isOpen = (now: Date) => and(isNull(invites.usedBy), gt(invites.expiresAt, now));

export const inviteModel = (db: Database) => ({
  async add(invite: InviteRow) {
    await db.insert(invites).values(invite);
  },

  async findOpen(code: string, now: Date): Promise<InviteRow | undefined> {
    const [row] = await db
      .select()
      .from(invites)
      .where(and(eq(invites.code, code), isOpen(now)));
    return row;
  },

  async listOpen(locationId: string, now: Date, slice: Slice): Promise<InviteRow[]> {
    return db
      .select()
      .from(invites)
      .where(and(eq(invites.locationId, locationId), isOpen(now), resume(slice)))
      .orderBy(...order)
      .limit(slice.limit);
  },

  async spend(code: string, usedBy: string) {
    await db.update(invites).set({ usedBy }).where(eq(invites.code, code));
  },

  async remove(locationId: string, code: string) {
    await db.delete(invites).where(and(eq(invites.locationId, locationId), eq(invites.code, code)));
  },

  async removeAllOf(locationId: string) {
    await db.delete(invites).where(eq(invites.locationId, locationId));
  },

  async removeExpired(before: Date) {
    await db.delete(invites).where(lt(invites.expiresAt, before));
  },
});
