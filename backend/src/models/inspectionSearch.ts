import type { DatedSearch, InspectionFilter, SearchedDate } from "@onceover/core";
import { and, between, eq, gte, isNull, like, lte, max, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { hasAgreementPart, hasMvaPart, isAt } from "./inspectionSearchByCode";
import { newestFirstBy, type Slice } from "./slice";
import {
  inspectionContents as contents,
  inspections,
  isBackdated,
  type ContentRow,
} from "./tables";

export interface StoredInspection {
  orderedAt: Date;
  content: ContentRow;
}

const { printedDate, printedMonthDay, printedTime } = inspections;
const { order, resume } = newestFirstBy(inspections.orderedAt, inspections.id);

const isAtTime = (times: DatedSearch["times"]) =>
  or(
    ...times.map(({ from, to }) =>
      from === to ? eq(printedTime, from) : between(printedTime, from, to),
    ),
  );

function isInRange(db: Database, locationId: string, { from, to }: InspectionFilter) {
  const isPrinted = and(
    from ? gte(printedDate, from) : undefined,
    to ? lte(printedDate, to) : undefined,
  );
  if (!to) return isPrinted;
  // Says what the range already implies, so that reading from the newest skips the years since.
  const backdated = db
    .select({ at: max(inspections.orderedAt) })
    .from(inspections)
    .where(and(isAt(locationId), isPrinted, isBackdated));
  const usualEnd = sql`to_timestamp(${Date.parse(to) / 1000}) + interval '48 hours'`;
  return and(isPrinted, lte(inspections.orderedAt, sql`greatest(${usualEnd}, ${backdated})`));
}

function isOnDate(db: Database, locationId: string, { year, month, day }: SearchedDate) {
  if (!year)
    return day ? eq(printedMonthDay, `${month}-${day}`) : like(printedDate, `%-${month}-%`);
  if (day) return eq(printedDate, `${year}-${month}-${day}`);
  return isInRange(db, locationId, { from: `${year}-${month}-01`, to: `${year}-${month}-31` });
}

const hasStamp = (stampText: string) => sql`(
  select (${contents.record} -> 'photos')::jsonb @> ${JSON.stringify([{ stampText }])}
  from ${contents} where ${contents.id} = ${inspections.id})`;

/** The SQL twin of `matchesFilter`: an inspection is found if it meets any of these conditions. */
async function waysToMatch(
  db: Database,
  locationId: string,
  filter: InspectionFilter,
  slice: Slice,
) {
  const { mva, newDamage, search } = filter;
  const isListed = and(
    isNull(inspections.deletedAt),
    isInRange(db, locationId, filter),
    mva ? eq(inspections.mva, mva) : undefined,
    newDamage ? sql`${inspections.hasNewDamage}` : undefined,
    resume(slice),
  );

  async function withCode(scope: SQL | undefined, code: string | undefined) {
    if (!code) return [and(scope, isAt(locationId))];
    return [
      and(scope, await hasMvaPart(db, locationId, code)),
      and(scope, await hasAgreementPart(db, locationId, code, { scope, limit: slice.limit })),
    ];
  }

  const asCode = await withCode(isListed, search?.code);
  if (!search?.dated) return asCode;
  const { code, date, times } = search.dated;
  const isThen = and(isListed, date ? isOnDate(db, locationId, date) : undefined, isAtTime(times));
  return [
    ...asCode,
    ...(await withCode(isThen, code)),
    ...search.stamps.map((stamp) =>
      and(isListed, isAt(locationId), eq(inspections.mva, code), hasStamp(stamp)),
    ),
  ];
}

export const inspectionSearch =
  (db: Database) => async (locationId: string, filter: InspectionFilter, slice: Slice) => {
    // Each condition reads a page from its own index. Joined by OR, they could use none.
    const found = (await waysToMatch(db, locationId, filter, slice))
      .map((condition) =>
        db
          .select({ id: inspections.id, orderedAt: inspections.orderedAt })
          .from(inspections)
          .where(condition)
          .orderBy(...order)
          .limit(slice.limit)
          .$dynamic(),
      )
      .reduce((pages, page) => pages.union(page))
      .as("found");
    return db
      .select({ orderedAt: found.orderedAt, content: contents })
      .from(found)
      .innerJoin(contents, eq(contents.id, found.id))
      .orderBy(...newestFirstBy(found.orderedAt, found.id).order)
      .limit(slice.limit);
  };
