import type { DatedSearch, InspectionFilter, Search, SearchedDate } from "@onceover/core";
import {
  and,
  between,
  eq,
  exists,
  gte,
  isNull,
  like,
  lte,
  max,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import type { Database } from "./database";
import { hasAgreementPart, hasMvaPart } from "./inspectionSearchByCode";
import { newestFirstBy, type Slice } from "./slice";
import {
  inspectionContents as contents,
  inspections,
  isBackdated,
  type ContentRow,
} from "./tables";

// The SQL twin of `matchesFilter`.

export interface StoredInspection {
  orderedAt: Date;
  content: ContentRow;
}

type Condition = SQL | undefined;

const { printedDate, printedMonthDay, printedTime } = inspections;
const { order, resume } = newestFirstBy(inspections.orderedAt, inspections.id);

const isAtTime = (times: DatedSearch["times"]) =>
  or(
    ...times.map(({ from, to }) =>
      from === to ? eq(printedTime, from) : between(printedTime, from, to),
    ),
  );

function conditionsAt(db: Database, locationId: string) {
  const isHere = eq(inspections.locationId, locationId);

  function isInRange(from: string | undefined, to: string | undefined) {
    const isPrinted = and(
      from ? gte(printedDate, from) : undefined,
      to ? lte(printedDate, to) : undefined,
    );
    if (!to) return isPrinted;
    // Says what the range already implies, so that reading from the newest skips the years since.
    const backdated = db
      .select({ at: max(inspections.orderedAt) })
      .from(inspections)
      .where(and(isHere, isPrinted, isBackdated));
    const usualEnd = sql`to_timestamp(${Date.parse(to) / 1000}) + interval '48 hours'`;
    return and(isPrinted, lte(inspections.orderedAt, sql`greatest(${usualEnd}, ${backdated})`));
  }

  function isOnDate({ year, month, day }: SearchedDate) {
    if (year && day) return eq(printedDate, `${year}-${month}-${day}`);
    if (year) return isInRange(`${year}-${month}-01`, `${year}-${month}-31`);
    return day ? eq(printedMonthDay, `${month}-${day}`) : like(printedDate, `%-${month}-%`);
  }

  const hasStamp = (stampText: string) =>
    exists(
      db
        .select({ id: contents.id })
        .from(contents)
        .where(
          and(
            eq(contents.id, inspections.id),
            sql`(${contents.record} -> 'photos')::jsonb @> ${JSON.stringify([{ stampText }])}`,
          ),
        ),
    );

  const waysToHaveCode = async (code: string): Promise<Condition[]> =>
    code
      ? [await hasMvaPart(db, locationId, code), hasAgreementPart(locationId, code)]
      : [undefined];

  return {
    passes: ({ mva, from, to, newDamage }: InspectionFilter) =>
      and(
        isHere,
        isNull(inspections.deletedAt),
        isInRange(from, to),
        mva ? eq(inspections.mva, mva) : undefined,
        newDamage ? sql`${inspections.hasNewDamage}` : undefined,
      ),

    async waysToMatch(search: Search | undefined): Promise<Condition[]> {
      const asCode = await waysToHaveCode(search?.code ?? "");
      if (!search?.dated) return asCode;
      const { code, date, times } = search.dated;
      const isThen = and(date ? isOnDate(date) : undefined, isAtTime(times));
      return [
        ...asCode,
        ...(await waysToHaveCode(code)).map((hasCode) => and(hasCode, isThen)),
        ...search.stamps.map((stamp) => and(eq(inspections.mva, code), hasStamp(stamp))),
      ];
    },
  };
}

export const inspectionSearch =
  (db: Database) => async (locationId: string, filter: InspectionFilter, slice: Slice) => {
    const { passes, waysToMatch } = conditionsAt(db, locationId);
    // Each way reads a page from its own index. Joined by OR, they could use none.
    const found = (await waysToMatch(filter.search))
      .map((matches) =>
        db
          .select({ id: inspections.id, orderedAt: inspections.orderedAt })
          .from(inspections)
          .where(and(passes(filter), matches, resume(slice)))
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
