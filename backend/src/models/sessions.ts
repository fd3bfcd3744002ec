import { eq, lt, sql } from "drizzle-orm";
import { preparedOnce, type Database } from "./database";
import { seatsAsJson } from "./memberships";
import { sessions, users, type SessionRow } from "./tables";

const sessionByToken = preparedOnce((db) =>
  db
    .select({ expiresAt: sessions.expiresAt, user: users, seats: seatsAsJson })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    // A named statement fails behind PgBouncer.
    .prepare(""),
);

export const sessionModel = (db: Database) => ({
  async add(session: SessionRow) {
    await db.insert(sessions).values(session);
  },

  /** All that a request needs to know of its caller, in one query. */
  async find(tokenHash: string) {
    const [row] = await sessionByToken(db).execute({ tokenHash });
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
