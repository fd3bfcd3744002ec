import type { InspectionRecord, MileageVoid, PreviousReading, Vehicle } from "@onceover/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { moment } from "./columns";
import { locations } from "./locations";

/** Placed further after its printed date than a time zone explains: its phone's clock was slow. */
export const isBackdated = sql`(ordered_at at time zone 'UTC')::date > 1 + make_date(
  substr(completed_at, 1, 4)::int, substr(completed_at, 6, 2)::int, substr(completed_at, 9, 2)::int)`;

/**
 * Every run of one to three characters in the agreement number, each marked with the location.
 * A migration defines `code_parts`. pg_trgm would find nothing shorter than three by its index.
 */
export const agreementParts = sql`code_parts(location_id, agreement_code, 1)`;

/** What finds and orders an inspection. It outlives a deletion, as the marker. */
export const inspections = pgTable(
  "inspections",
  {
    id: uuid().primaryKey(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    mva: text().notNull(),
    /** Text, because a timestamp would lose the phone's UTC offset. */
    completedAt: text().notNull(),
    mileage: integer(),
    previousMileage: integer(),
    previousMileageAt: text(),
    clockCorrectionMs: bigint({ mode: "number" }).notNull(),
    receivedAt: moment().notNull(),
    orderedAt: moment().notNull(),
    deletedAt: moment(),
    /** The agreement number as it is searched: in capitals, with no spaces or hyphens. */
    agreementCode: text(),
    hasNewDamage: boolean().notNull().default(false),
    printedDate: text().generatedAlwaysAs(sql`substr(completed_at, 1, 10)`),
    printedMonthDay: text().generatedAlwaysAs(sql`substr(completed_at, 6, 5)`),
    printedTime: text().generatedAlwaysAs(sql`substr(completed_at, 12, 5)`),
  },
  (table) => {
    const { id, locationId, mva, agreementCode, orderedAt, deletedAt } = table;
    const { printedDate, printedMonthDay, printedTime } = table;
    const undeleted = sql`deleted_at is null`;
    // The trailing columns let a search pick its page from the index alone.
    return [
      index("inspections_by_age").on(locationId, orderedAt, id, mva, printedDate).where(undeleted),
      index("inspections_by_car").on(locationId, mva, orderedAt, id, deletedAt),
      index("inspections_by_date").on(locationId, printedDate, orderedAt, id).where(undeleted),
      index("inspections_by_day").on(locationId, printedMonthDay, orderedAt, id).where(undeleted),
      index("inspections_by_time").on(locationId, printedTime, orderedAt, id).where(undeleted),
      index("inspections_backdated").on(locationId, orderedAt, printedDate).where(isBackdated),
      index("inspections_with_new_damage")
        .on(locationId, orderedAt, id, mva, printedDate, agreementCode)
        .where(sql`has_new_damage and ${undeleted}`),
      // With fast updates, every search would also read a list of all the latest additions.
      index("inspections_by_agreement")
        .using("gin", agreementParts)
        .with({ fastupdate: "off" })
        .where(sql`agreement_code is not null`),
    ];
  },
);

/** What an inspection says, which is never edited, and what has happened to it since. */
export const inspectionContents = pgTable("inspection_contents", {
  id: uuid()
    .primaryKey()
    .references(() => inspections.id),
  /** As it was stored: an older one lacks the fields that records have gained since. */
  record: json().$type<InspectionRecord>().notNull(),
  inspectorName: text().notNull(),
  sentBy: uuid()
    .notNull()
    .references(() => users.id),
  /** The SHA-256 of each file that is safely stored, by file id. */
  files: jsonb().$type<Record<string, string>>().notNull(),
  mileageVoid: json().$type<MileageVoid>(),
  revised: json().$type<PreviousReading>(),
});

/** Each car's history summed up, for phones to keep. */
export const vehicles = pgTable(
  "vehicles",
  {
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    mva: text().notNull(),
    summary: json().$type<Vehicle>().notNull(),
    changedAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.locationId, table.mva] }),
    index("vehicles_by_change").on(table.locationId, table.changedAt),
  ],
);

export type InspectionRow = Required<typeof inspections.$inferInsert>;
export type ContentRow = typeof inspectionContents.$inferSelect;
export type VehicleRow = typeof vehicles.$inferSelect;
