import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { moment } from "./columns";
import { locations } from "./locations";

/** A past member's row stays, because a teammate may still send that member's work. */
export const memberships = pgTable(
  "memberships",
  {
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ["employee", "manager"] }).notNull(),
    /** A manager who was named from the team, and returns to it if that is undone. */
    wasEmployee: boolean().notNull().default(false),
    joinedAt: moment().notNull(),
    leftAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.locationId, table.userId] }),
    index("memberships_by_user").on(table.userId),
  ],
);

export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    code: text().notNull().unique(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    expiresAt: moment().notNull(),
    usedBy: uuid().references(() => users.id),
  },
  (table) => [index("invites_by_location").on(table.locationId, table.expiresAt, table.id)],
);

export type MembershipRow = typeof memberships.$inferSelect;
export type InviteRow = typeof invites.$inferSelect;
