import { eq, lt } from "drizzle-orm";
import type { Database } from "./database";
import { seatsAsJson } from "./memberships";
import { sessions, users, type SessionRow } from "./tables";

export const sessionModel = (db: Database) => ({
  async add(session: SessionRow) {
    await db.insert(sessions).values(session);
  },

  /** All that a request needs to know of its caller, in one query. */
  async find(tokenHash: string) {
    const [row] = await db
      .select({ expiresAt: sessions.expiresAt, user: users, seats: seatsAsJson })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash));
    return row;
  },

  async extend(tokenHash: string, expiresAt: Date) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  },

  async remove(tokenHash: string) {
    await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  },

  async removeAllOf(userId: string) {
    await db.delete(sessions).where(eq(sessions.userId, userId));
  },

  async removeExpired(before: Date) {
    await db.delete(sessions).where(lt(sessions.expiresAt, before));
  },
});
