import assert from "node:assert";
import { eq } from "drizzle-orm";
import type { Database } from "./database";
import { users, type UserRow } from "./tables";

export type Contact = Pick<UserRow, "displayName" | "email">;

export const contactColumns = { displayName: users.displayName, email: users.email };

export const userModel = (db: Database) => ({
  /** The user who has this address: the one given here, unless there already is one. */
  async findOrAdd(user: UserRow): Promise<UserRow> {
    const [row] = await db
      .insert(users)
      .values(user)
      .onConflictDoUpdate({ target: users.email, set: { email: user.email } })
      .returning();
    assert(row);
    return row;
  },

  async update(id: string, change: Partial<UserRow>) {
    await db
      .update(users)
      .set({ ...change, id })
      .where(eq(users.id, id));
  },
});
