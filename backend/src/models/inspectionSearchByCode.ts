import { and, count, desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import { agreementParts, inspections, vehicles } from "./tables";

const FEW_CARS = 100;
const NEWEST_INSPECTIONS = 2000;

export const isAt = (locationId: string) => eq(inspections.locationId, locationId);

const holds = (column: PgColumn, part: string) => sql`strpos(${column}, ${part}) > 0`;

/**
 * A location has far fewer cars than inspections, so the cars are searched first. When few match,
 * their inspections are looked up. When many do, reading from the newest soon fills a page.
 */
export async function hasMvaPart(db: Database, locationId: string, part: string) {
  const cars = await db
    .select({ mva: vehicles.mva })
    .from(vehicles)
    .where(and(eq(vehicles.locationId, locationId), holds(vehicles.mva, part)))
    .limit(FEW_CARS + 1);
  const mvas = cars.map(({ mva }) => mva);
  return and(
    isAt(locationId),
    mvas.length > FEW_CARS ? holds(inspections.mva, part) : inArray(inspections.mva, mvas),
  );
}

/**
 * The index has to find every match before it can give the newest. So it is left out when the
 * newest inspections in `scope` fill the page, or are all that there are.
 */
export async function hasAgreementPart(
  db: Database,
  locationId: string,
  part: string,
  { scope, limit }: { scope: SQL | undefined; limit: number },
) {
  const newest = db
    .select({ code: inspections.agreementCode })
    .from(inspections)
    .where(and(isAt(locationId), scope))
    .orderBy(desc(inspections.orderedAt))
    .limit(NEWEST_INSPECTIONS)
    .as("newest");
  const [{ read, matching } = { read: 0, matching: 0 }] = await db
    .select({ read: count(), matching: count(sql`nullif(${holds(newest.code, part)}, false)`) })
    .from(newest);

  const hasPart = holds(inspections.agreementCode, part);
  if (matching >= limit || read < NEWEST_INSPECTIONS) return and(isAt(locationId), hasPart);
  return and(
    sql`${agreementParts} @> code_parts(${locationId}, ${part}, least(3, length(${part})))`,
    // Given "=", the planner would also read all of the location's entries in another index.
    sql`${inspections.locationId} is not distinct from ${locationId}`,
    hasPart,
  );
}
