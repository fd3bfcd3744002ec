import { LIMITS, type LocationRequest, type LocationRequestQuery, type Page } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { Queries, RequestWithRequester } from "../models";
import { problems } from "../problems";
import { logoPathOf, openLogo } from "./logos";
import { readPage } from "./paging";

export function presentRequest(row: RequestWithRequester): LocationRequest {
  const { logoId, companyId, locationId, createdAt, ...request } = row;
  const logoPath = logoPathOf(`/location-requests/${request.id}`, logoId);
  return { ...request, logoPath, createdAt: createdAt.toISOString() };
}

/** A request is seen by whoever made it, and by operators. */
export async function findRequest({ models, caller }: AuthenticatedContext, id: string) {
  const request = await models.locationRequests.find(id);
  if (request && (caller.isOperator || request.requesterId === caller.id)) return request;
  throw problems.notFound("request");
}

export const pendingRequestsOf = ({ locationRequests }: Queries, requesterId: string) =>
  locationRequests.list({ requesterId, status: "pending" }, { limit: LIMITS.largestPageSize });

export async function dismissRequest(
  { locationRequests }: Queries,
  requesterId: string,
  id: string,
) {
  const request = await locationRequests.find(id);
  if (request?.requesterId !== requesterId) throw problems.notFound("request");
  if (request.status !== "rejected") throw problems.notRejected();
  await locationRequests.update(id, { dismissed: true });
}

export function listRequests(
  { models, caller }: AuthenticatedContext,
  query: LocationRequestQuery,
): Promise<Page<LocationRequest>> {
  const filter = { status: query.status, requesterId: caller.isOperator ? undefined : caller.id };
  return readPage(query, {
    read: (slice) => models.locationRequests.list(filter, slice),
    positionOf: ({ createdAt, id }) => ({ at: createdAt, id }),
    present: presentRequest,
  });
}

export const openRequestLogo = async (context: AuthenticatedContext, id: string) =>
  openLogo(context, (await findRequest(context, id)).logoId);
