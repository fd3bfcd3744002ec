import { desc, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** A row's place in a list that runs newest first. */
export interface Position {
  at: Date;
  id: string;
}

export interface Slice {
  after?: Position;
  limit: number;
}

/** The order of a list, and the condition that resumes it after a position. */
export const newestFirstBy = (at: PgColumn, id: PgColumn) => ({
  order: [desc(at), desc(id)],
  resume: ({ after }: Slice) =>
    after && sql`(${at}, ${id}) < (${after.at.toISOString()}, ${after.id})`,
});
