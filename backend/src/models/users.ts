import assert from "node:assert";
import { eq } from "drizzle-orm";
import type { Database } from "./database";
import { users, type UserRow } from "./tables";

export type Contact = Pick<UserRow, "displayName" | "email">;

export const contactColumns = { displayName: users.displayName, email: users.email };

export const userModel = (db: Database) => ({
  /** The user who has this address: the one given here, unless there already is one. */
  async findOrAdd(user: UserRow): Promise<UserRow> {
    await db.insert(users).values(user).onConflictDoNothing();
    const [row] = await db.select().from(users).where(eq(users.email, user.email));
    assert(row);
    return row;
  },

  async find(id: string): Promise<UserRow | undefined> {
    const [row] = await db.select().from(users).where(eq(users.id, id));
    return row;
  },

  async update(id: string, change: Partial<UserRow>) {
    await db
      .update(users)
      .set({ ...change, id })
      .where(eq(users.id, id));
  },
});
