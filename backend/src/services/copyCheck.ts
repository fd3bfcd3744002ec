import { filesOf, type CopyCheck, type CopyCheckResult } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { ContentRow } from "../models";
import { requireMember } from "./access";

const missingFileIdsOf = ({ record, files }: ContentRow) =>
  filesOf(record).flatMap(({ photoId }) => (photoId in files ? [] : photoId));

/** Tells a phone which of its copies to drop, and which the server has lost in a restore. */
export async function checkCopies(
  { models, caller }: AuthenticatedContext,
  { locationId, ids }: CopyCheck,
): Promise<CopyCheckResult> {
  requireMember(caller, locationId);
  const found = await models.inspections.findAll(locationId, ids);
  return {
    deletedIds: found.flatMap(({ id, content }) => (content ? [] : id)),
    unknownIds: ids.filter((id) => !found.some((row) => row.id === id)),
    incomplete: found
      .map(({ id, content }) => ({ id, missingFileIds: content ? missingFileIdsOf(content) : [] }))
      .filter(({ missingFileIds }) => missingFileIds.length > 0),
  };
}
