import { randomUUID } from "node:crypto";
import type {
  LocationRequest,
  LocationRequestQuery,
  NewLocationRequest,
  Page,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { LocationRequestRow, RequestWithRequester } from "../models";
import { problems } from "../problems";
import { isManager } from "./access";
import { logoPathOf, openLogo, storeLogo } from "./logos";
import { readPage } from "./paging";
import type { Upload } from "./uploads";

export function presentRequest(row: RequestWithRequester): LocationRequest {
  const { logoId, locationId, createdAt, ...request } = row;
  const logoPath = logoPathOf(`/location-requests/${request.id}`, logoId);
  return { ...request, logoPath, createdAt: createdAt.toISOString() };
}

/** A request is seen by whoever made it, and by operators. */
export async function findRequest({ models, caller }: AuthenticatedContext, id: string) {
  const request = await models.locationRequests.find(id);
  if (request && (caller.isOperator || request.requesterId === caller.id)) return request;
  throw problems.notFound("request");
}

export async function submitRequest(
  context: AuthenticatedContext,
  form: NewLocationRequest,
  logo?: Upload,
) {
  const { models, clock, caller } = context;
  if (caller.isOperator) throw problems.notForOperators();
  if (!caller.seats.every(isManager)) throw problems.managersOnly();

  const { logoFromRequestId, ...store } = form;
  const earlier = logoFromRequestId ? await findRequest(context, logoFromRequestId) : null;
  const request: LocationRequestRow = {
    ...store,
    id: randomUUID(),
    requesterId: caller.id,
    logoId: logo ? await storeLogo(context, logo) : (earlier?.logoId ?? null),
    status: "pending",
    reason: null,
    locationId: null,
    createdAt: clock(),
  };
  await models.locationRequests.add(request);
  const { displayName, email } = caller;
  return presentRequest({ ...request, requester: { displayName, email } });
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
