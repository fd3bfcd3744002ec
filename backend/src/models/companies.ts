import { eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { companies, type CompanyRow } from "./tables";

export const companyModel = (db: Database) => ({
  async add(company: CompanyRow) {
    await db.insert(companies).values(company);
  },

  async findAll(ids: string[]): Promise<CompanyRow[]> {
    return db.select().from(companies).where(inArray(companies.id, ids));
  },

  async update(id: string, change: Partial<CompanyRow>) {
    await db
      .update(companies)
      .set({ ...change, id })
      .where(eq(companies.id, id));
  },
});
