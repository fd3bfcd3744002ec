import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";
import { preparedOnce, type Database } from "./database";
import { inspectionSearch } from "./inspectionSearch";
import {
  inspectionContents as contents,
  inspections,
  type ContentRow,
  type InspectionRow,
} from "./tables";

const { printedDate, printedMonthDay, printedTime, ...rowColumns } = getTableColumns(inspections);

/** A deleted inspection has no content. */
export type HistoryRow = InspectionRow & {
  content: Pick<ContentRow, "record" | "mileageVoid" | "revised"> | null;
};

const inspectionById = preparedOnce((db) =>
  db
    .select({
      locationId: inspections.locationId,
      orderedAt: inspections.orderedAt,
      content: contents,
    })
    .from(inspections)
    .leftJoin(contents, eq(contents.id, inspections.id))
    .where(eq(inspections.id, sql.placeholder("id")))
    .prepare(""),
);

// The right side of || wins, so a file's first hash stays.
const fileAddition = preparedOnce((db) =>
  db
    .update(contents)
    .set({ files: sql`${sql.placeholder("file")}::jsonb || ${contents.files}` })
    .where(eq(contents.id, sql.placeholder("id")))
    .returning({ files: contents.files })
    .prepare(""),
);

export const inspectionModel = (db: Database) => ({
  search: inspectionSearch(db),

  async add(row: InspectionRow, content: ContentRow) {
    await db.insert(inspections).values(row);
    await db.insert(contents).values(content);
  },

  /** A deleted inspection is found too, with no content. */
  async find(id: string) {
    const [row] = await inspectionById(db).execute({ id });
    return row;
  },

  /** Those of a location's inspections that have these ids, the deleted ones included. */
  async findAll(locationId: string, ids: string[]) {
    return db
      .select({ id: inspections.id, content: contents })
      .from(inspections)
      .leftJoin(contents, eq(contents.id, inspections.id))
      .where(and(eq(inspections.locationId, locationId), inArray(inspections.id, ids)));
  },

  /** All of one car's inspections, the deleted ones included, in no order. */
  async historyOf(locationId: string, mva: string): Promise<HistoryRow[]> {
    const { record, mileageVoid, revised } = contents;
    return db
      .select({ ...rowColumns, content: { record, mileageVoid, revised } })
      .from(inspections)
      .leftJoin(contents, eq(contents.id, inspections.id))
      .where(and(eq(inspections.locationId, locationId), eq(inspections.mva, mva)));
  },

  async update(id: string, change: Partial<InspectionRow>) {
    await db.update(inspections).set(change).where(eq(inspections.id, id));
  },

  async updateContent(id: string, change: Partial<Omit<ContentRow, "files">>) {
    await db.update(contents).set(change).where(eq(contents.id, id));
  },

  /** Notes a file's hash unless it has one. Gives every hash, or nothing after a deletion. */
  async addFile(id: string, fileId: string, sha256: string) {
    const [row] = await fileAddition(db).execute({ id, file: { [fileId]: sha256 } });
    return row?.files;
  },

  async markDeleted(id: string, deletedAt: Date) {
    await db.update(inspections).set({ deletedAt }).where(eq(inspections.id, id));
    await db.delete(contents).where(eq(contents.id, id));
  },
});
