import { eq, lt } from "drizzle-orm";
import type { Database } from "./database";
import { signIns, type SignInRow } from "./tables";

export const signInModel = (db: Database) => ({
  async find(email: string): Promise<SignInRow | undefined> {
    const [row] = await db.select().from(signIns).where(eq(signIns.email, email));
    return row;
  },

  async save(row: SignInRow) {
    await db.insert(signIns).values(row).onConflictDoUpdate({ target: signIns.email, set: row });
  },

  async removeExpired(before: Date) {
    await db.delete(signIns).where(lt(signIns.expiresAt, before));
  },
});
