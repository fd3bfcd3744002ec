import {
  parseSearch,
  takenPhotos,
  type Inspection,
  type InspectionQuery,
  type Page,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { ContentRow, StoredInspection } from "../models";
import { problems } from "../problems";
import { listedLocation, requireMember } from "./access";
import { readPage } from "./paging";

/** The report's file id is the inspection's own. */
export function statusOf({ record, files }: Pick<ContentRow, "record" | "files">) {
  const isWhole = [record, ...takenPhotos(record.photos)].every(({ id }) => id in files);
  return isWhole ? "uploaded" : "completed";
}

export function presentInspection({ content, orderedAt }: StoredInspection): Inspection {
  const { record, files, inspectorName, sentBy } = content;
  const pathOf = (id: string) => (id in files ? `/inspections/${record.id}/files/${id}` : null);
  return {
    ...record,
    inspectorName,
    sentBy,
    status: statusOf(content),
    orderedAt: orderedAt.toISOString(),
    pdfPath: pathOf(record.id),
    photos: record.photos.map((photo) =>
      photo.skipped ? photo : { ...photo, remotePath: pathOf(photo.id) },
    ),
  };
}

export async function findInspection(
  { models, caller }: AuthenticatedContext,
  id: string,
): Promise<StoredInspection> {
  const found = await models.inspections.find(id);
  if (!found) throw problems.notFound("inspection");
  const { locationId, orderedAt, content } = found;
  requireMember(caller, locationId, "inspection");
  if (!content) throw problems.inspectionDeleted();
  return { orderedAt, content };
}

export function listInspections(
  { models, caller }: AuthenticatedContext,
  query: InspectionQuery,
): Promise<Page<Inspection>> {
  const locationId = listedLocation(caller, query.locationId);
  const { q = "", dayFirst, mva, from, to } = query;
  const search = parseSearch(q, { dayFirst });
  if (search.impossible) {
    const message = `“${search.impossible}” is not a real date or time`;
    throw problems.invalidInput({ path: "q", message });
  }
  return readPage(query, {
    read: (slice) => models.inspections.search(locationId, { search, mva, from, to }, slice),
    positionOf: ({ orderedAt, content }) => ({ at: orderedAt, id: content.id }),
    present: presentInspection,
  });
}
