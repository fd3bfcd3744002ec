import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { moment } from "./columns";
import { logos } from "./media";

const place = () => ({
  id: uuid().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  phone: text().notNull(),
  createdAt: moment().notNull(),
});

export const companies = pgTable("companies", {
  ...place(),
  logoId: uuid().references(() => logos.id),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
});

export const locations = pgTable(
  "locations",
  {
    ...place(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    status: text({ enum: ["active", "suspended"] }).notNull(),
    trialEndsAt: moment(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index("locations_by_age").on(table.createdAt, table.id)],
);

export const locationRequests = pgTable(
  "location_requests",
  {
    ...place(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    companyName: text().notNull(),
    /** The requester's own company, which the location will join. */
    companyId: uuid().references(() => companies.id),
    logoId: uuid().references(() => logos.id),
    status: text({ enum: ["pending", "approved", "rejected"] }).notNull(),
    reason: text(),
    dismissed: boolean().notNull().default(false),
    /** The location that its approval created. */
    locationId: uuid().references(() => locations.id),
  },
  (table) => [
    index("location_requests_by_age").on(table.createdAt, table.id),
    index("location_requests_by_status").on(table.status, table.createdAt, table.id),
    index("location_requests_by_requester").on(table.requesterId),
  ],
);

export type CompanyRow = typeof companies.$inferSelect;
export type LocationRow = typeof locations.$inferSelect;
export type LocationRequestRow = typeof locationRequests.$inferSelect;
