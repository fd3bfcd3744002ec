import {
  filesOf,
  OPTIONAL_RECORD_FIELDS,
  parseSearch,
  recordedDate,
  type Inspection,
  type InspectionQuery,
  type InspectionRecord,
  type Instant,
  type Page,
} from "@onceover/core";
import type { AuthenticatedContext, Caller } from "../context";
import type { ContentRow, Queries, StoredInspection } from "../models";
import { problems } from "../problems";
import { listedLocation, requireMember } from "./access";
import { readPage } from "./paging";

/** The stored record, with the fields that records have gained since. */
export const recordOf = ({ record }: Pick<ContentRow, "record">): InspectionRecord =>
  Object.keys(OPTIONAL_RECORD_FIELDS).every((field) => field in record)
    ? record
    : { ...OPTIONAL_RECORD_FIELDS, ...record };

export function statusOf({ record, files }: Pick<ContentRow, "record" | "files">) {
  const isWhole = filesOf(record).every(({ photoId }) => photoId in files);
  return isWhole ? "uploaded" : "completed";
}

export function presentInspection({ content, orderedAt }: StoredInspection): Inspection {
  const { record, files, inspectorName, sentBy, mileageVoid, revised } = content;
  const pathOf = (id: string) => (id in files ? `/inspections/${record.id}/files/${id}` : null);
  return {
    ...recordOf(content),
    inspectorName,
    sentBy,
    mileageVoid,
    revised,
    status: statusOf(content),
    orderedAt: orderedAt.toISOString(),
    pdfPath: pathOf(record.id),
    photos: record.photos.map((photo) =>
      photo.skipped ? photo : { ...photo, remotePath: pathOf(photo.id) },
    ),
  };
}

export async function findInspection(
  { models, caller }: { models: Queries; caller: Caller },
  id: string,
): Promise<StoredInspection> {
  const found = await models.inspections.find(id);
  if (!found) throw problems.notFound("inspection");
  const { locationId, orderedAt, content } = found;
  requireMember(caller, locationId, "inspection");
  if (!content) throw problems.inspectionDeleted();
  return { orderedAt, content };
}

/** "Today" in a search is the day on the caller's clock, or else in UTC. */
export async function listInspections(
  { models, caller, clock }: AuthenticatedContext,
  query: InspectionQuery,
  deviceTime: Instant = clock().toISOString(),
): Promise<Page<Inspection>> {
  const locationId = listedLocation(caller, query.locationId);
  const { q = "", dayFirst, mva, from, to, newDamage } = query;
  const search = parseSearch(q, { dayFirst, today: recordedDate(deviceTime) });
  const filter = { search, mva, from, to, newDamage };
  const page = await readPage(query, {
    read: (slice) => models.inspections.search(locationId, filter, slice),
    positionOf: ({ orderedAt, content }) => ({ at: orderedAt, id: content.id }),
    present: presentInspection,
  });
  // Not before searching: "13/13" is no date, but may be a part of an agreement number.
  if (search.impossible && page.items.length === 0) {
    const message = `“${search.impossible}” is not a real date or time`;
    throw problems.invalidInput({ path: "q", message });
  }
  return page;
}
