import type { InspectionFilter, SearchedDay } from "@onceover/core";
import { and, eq, gte, inArray, isNull, lte, max, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import { newestFirstBy, type Slice } from "./slice";
import {
  inspectionContents as contents,
  inspections,
  isBackdated,
  vehicles,
  type ContentRow,
} from "./tables";

export interface StoredInspection {
  orderedAt: Date;
  content: ContentRow;
}

const FEW_CARS = 100;

const { order, resume } = newestFirstBy(inspections.orderedAt, inspections.id);

const holds = (column: PgColumn, part: string) => sql`strpos(${column}, ${part}) > 0`;

/**
 * A location has far fewer cars than inspections, so the cars are searched first. When few match,
 * their inspections are looked up. When many do, reading from the newest soon fills a page.
 */
async function hasMvaPart(db: Database, locationId: string, part: string) {
  const cars = await db
    .select({ mva: vehicles.mva })
    .from(vehicles)
    .where(and(eq(vehicles.locationId, locationId), holds(vehicles.mva, part)))
    .limit(FEW_CARS + 1);
  const mvas = cars.map(({ mva }) => mva);
  return mvas.length > FEW_CARS ? holds(inspections.mva, part) : inArray(inspections.mva, mvas);
}

const isOnDay = ({ year, monthDay }: SearchedDay) =>
  year === null
    ? eq(inspections.printedMonthDay, monthDay)
    : eq(inspections.printedDate, `${year}-${monthDay}`);

/** Says what the range already implies, so that reading from the newest can skip the years since. */
function isPlacedBy(db: Database, to: string, isInRange: SQL | undefined) {
  const backdated = db
    .select({ at: max(inspections.orderedAt) })
    .from(inspections)
    .where(and(isInRange, isBackdated));
  const usualEnd = sql`to_timestamp(${Date.parse(to) / 1000}) + interval '48 hours'`;
  return lte(inspections.orderedAt, sql`greatest(${usualEnd}, ${backdated})`);
}

/** The SQL twin of `matchesFilter`. */
async function matching(db: Database, locationId: string, filter: InspectionFilter) {
  const { mva, from, to, search } = filter;
  const isInRange = and(
    eq(inspections.locationId, locationId),
    from ? gte(inspections.printedDate, from) : undefined,
    to ? lte(inspections.printedDate, to) : undefined,
  );
  return and(
    isInRange,
    isNull(inspections.deletedAt),
    to ? isPlacedBy(db, to, isInRange) : undefined,
    mva ? eq(inspections.mva, mva) : undefined,
    search?.day ? isOnDay(search.day) : undefined,
    search?.times.length ? inArray(inspections.printedTime, search.times) : undefined,
    search?.mvaPart ? await hasMvaPart(db, locationId, search.mvaPart) : undefined,
  );
}

export const inspectionSearch =
  (db: Database) => async (locationId: string, filter: InspectionFilter, slice: Slice) => {
    const page = db
      .select({ id: inspections.id, orderedAt: inspections.orderedAt })
      .from(inspections)
      .where(and(await matching(db, locationId, filter), resume(slice)))
      .orderBy(...order)
      .limit(slice.limit)
      .as("page");
    return db
      .select({ orderedAt: page.orderedAt, content: contents })
      .from(page)
      .innerJoin(contents, eq(contents.id, page.id))
      .orderBy(...newestFirstBy(page.orderedAt, page.id).order);
  };
