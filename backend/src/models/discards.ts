import { eq, lt } from "drizzle-orm";
import type { Database } from "./database";
import { discards, type DiscardRow } from "./tables";

export const discardModel = (db: Database) => ({
  async add(discard: DiscardRow) {
    await db.insert(discards).values(discard).onConflictDoNothing();
  },

  async list(addedBefore: Date): Promise<DiscardRow[]> {
    return db.select().from(discards).where(lt(discards.createdAt, addedBefore));
  },

  async remove(folder: string) {
    await db.delete(discards).where(eq(discards.folder, folder));
  },
});
