import { idSchema, type Page, type PageQuery } from "@onceover/core";
import type { Position, Slice } from "../models";
import { problems } from "../problems";

interface List<Row, Item> {
  read: (slice: Slice) => Promise<Row[]>;
  positionOf: (row: Row) => Position;
  present: (row: Row) => Item;
}

/** One page of a list. Its cursor is the last row's position, so new rows shift nothing. */
export async function readPage<Row, Item>(
  { cursor, limit }: PageQuery,
  { read, positionOf, present }: List<Row, Item>,
): Promise<Page<Item>> {
  // One row more than asked for tells whether another page follows.
  const rows = await read({ after: cursor ? fromCursor(cursor) : undefined, limit: limit + 1 });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? toCursor(positionOf(last)) : null,
  };
}

const toCursor = ({ at, id }: Position) => `${at.getTime()}_${id}`;

function fromCursor(cursor: string): Position {
  const [, milliseconds, rest] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  const id = idSchema.safeParse(rest).data;
  if (!id) throw problems.invalidInput({ path: "cursor", message: "Not a cursor of this list" });
  return { at: new Date(Number(milliseconds)), id };
}
