import { newestFirst } from "@onceover/core";
import type * as Stored from "../../../backend/src/models";

export const emptyTables = () => ({
  users: [] as Stored.UserRow[],
  signIns: [] as Stored.SignInRow[],
  sessions: [] as Stored.SessionRow[],
  logos: [] as Stored.LogoRow[],
  discards: [] as Stored.DiscardRow[],
  companies: [] as Stored.CompanyRow[],
  locations: [] as Stored.LocationRow[],
  requests: [] as Stored.LocationRequestRow[],
  memberships: [] as Stored.MembershipRow[],
  invites: [] as Stored.InviteRow[],
  inspections: [] as (Stored.InspectionRow & { content: Stored.ContentRow | null })[],
  vehicles: [] as Stored.VehicleRow[],
});

export type Tables = ReturnType<typeof emptyTables>;

/** Some of the server's models, as they are without their promises. */
export type Immediate<Names extends keyof Stored.Queries> = {
  [Name in Names]: { [Query in keyof Stored.Queries[Name]]: AtOnce<Stored.Queries[Name][Query]> };
};

type AtOnce<Query> = Query extends (...args: infer Args) => Promise<infer Result>
  ? (...args: Args) => Result
  : never;

/** Matches the rows that have these values. An undefined value matches any. */
export const having =
  <Row>(values: Partial<NoInfer<Row>>) =>
  (row: Row) =>
    Object.entries(values).every(
      ([key, value]) => value === undefined || row[key as keyof Row] === value,
    );

/** The row that another row refers to. */
export function byId<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((each) => each.id === id);
  if (!row) throw new Error(`No row has the id ${id}`);
  return row;
}

export function update<Row extends object>(rows: Row[], key: Partial<Row>, change: Partial<Row>) {
  for (const row of rows.filter(having(key))) Object.assign(row, change);
}

export function remove<Row>(rows: Row[], matches: (row: Row) => boolean) {
  rows.splice(0, rows.length, ...rows.filter((row) => !matches(row)));
}

export function replace<Row>(rows: Row[], key: Partial<Row>, row: Row) {
  remove(rows, having(key));
  rows.push(row);
}

/** One slice of a list that runs newest first by the time in `column`. */
export function sliceBy<Column extends string, Row extends { id: string } & Record<Column, Date>>(
  column: Column,
  { after, limit }: Stored.Slice,
  rows: Row[],
): Row[] {
  const place = (at: Date, id: string) => ({ orderedAt: at.toISOString(), id });
  const placeOf = (row: Row) => place(row[column], row.id);
  return rows
    .filter((row) => !after || newestFirst(placeOf(row), place(after.at, after.id)) > 0)
    .sort((a, b) => newestFirst(placeOf(a), placeOf(b)))
    .slice(0, limit);
}
