import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./database";
import { agreementParts, inspections, vehicles } from "./tables";

const FEW_CARS = 100;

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
  return mvas.length > FEW_CARS ? holds(inspections.mva, part) : inArray(inspections.mva, mvas);
}

export const hasAgreementPart = (locationId: string, part: string) =>
  and(
    isNotNull(inspections.agreementCode),
    sql`${agreementParts} @> code_parts(${locationId}, ${part}, least(3, length(${part})))`,
    holds(inspections.agreementCode, part),
  );
