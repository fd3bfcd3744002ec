import { and, eq, lt, notExists } from "drizzle-orm";
import type { Database } from "./database";
import { companies, locationRequests, logos, type LogoRow } from "./tables";

export const logoModel = (db: Database) => ({
  async add(logo: LogoRow) {
    await db.insert(logos).values(logo);
  },

  async listUnused(addedBefore: Date): Promise<LogoRow[]> {
    const unused = [companies, locationRequests].map((holders) =>
      notExists(db.select().from(holders).where(eq(holders.logoId, logos.id))),
    );
    return db
      .select()
      .from(logos)
      .where(and(lt(logos.createdAt, addedBefore), ...unused));
  },

  async remove(id: string) {
    await db.delete(logos).where(eq(logos.id, id));
  },
});
