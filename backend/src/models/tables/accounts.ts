import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "./columns";

/** A user's role is not stored: it follows from their seats and the server's settings. */
export const users = pgTable("users", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  currentLocationId: uuid(),
  createdAt: moment().notNull(),
});

export interface SentCode {
  /** Null once the code is used or void. */
  hash: string | null;
  /** Of the network address that asked for it. */
  networkHash: string;
  sentAt: string;
}

/** One row for each address that is signing in, whether or not it has an account. */
export const signIns = pgTable("sign_ins", {
  email: text().primaryKey(),
  /** Those of the last day, oldest first. */
  codes: jsonb().$type<SentCode[]>().notNull().default([]),
  /** When the newest code expires. */
  expiresAt: moment().notNull(),
  wrongTries: integer().notNull(),
  lockedUntil: moment(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: moment().notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
export type SignInRow = typeof signIns.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
