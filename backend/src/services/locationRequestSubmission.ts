import { randomUUID } from "node:crypto";
import {
  readsAlike,
  storeDetailsSchema,
  type LocationRequest,
  type NewLocationRequest,
  type StoreDetails,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { LocationRequestRow, Queries } from "../models";
import { problems } from "../problems";
import { isManager } from "./access";
import { findOwnCompany } from "./companies";
import { dismissRequest, findRequest, pendingRequestsOf, presentRequest } from "./locationRequests";
import { storeLogo } from "./logos";
import type { Upload } from "./uploads";

const MAX_PENDING = 5;
const DETAILS = storeDetailsSchema.keyof().options;

/** The pending request that says the same. If there is none, there must be room for one more. */
async function findRepeated(queries: Queries, requesterId: string, store: StoreDetails) {
  const pending = await pendingRequestsOf(queries, requesterId);
  const same = pending.find((each) => DETAILS.every((name) => readsAlike(each[name], store[name])));
  if (!same && pending.length >= MAX_PENDING) throw problems.tooManyPending(MAX_PENDING);
  return same;
}

export async function submitRequest(
  context: AuthenticatedContext,
  { logoFromRequestId, replacesId, ...form }: NewLocationRequest,
  logo?: Upload,
): Promise<LocationRequest> {
  const { models, clock, caller } = context;
  if (caller.isOperator) throw problems.notForOperators();
  if (!caller.seats.every(isManager)) throw problems.managersOnly();

  const company = await findOwnCompany(models, caller.id, form);
  const earlier = logoFromRequestId ? await findRequest(context, logoFromRequestId) : null;
  const request: LocationRequestRow = {
    ...form,
    id: randomUUID(),
    requesterId: caller.id,
    companyId: company?.id ?? null,
    companyName: company?.name ?? form.companyName,
    logoId: earlier?.logoId ?? null,
    status: "pending",
    reason: null,
    dismissed: false,
    locationId: null,
    createdAt: clock(),
  };
  // Checked here too, so that neither a repeat nor a refusal leaves a file behind.
  if (logo && !(await findRepeated(models, caller.id, request))) {
    request.logoId = await storeLogo(context, logo);
  }

  const { id } = await models.transaction(async (tx) => {
    await tx.lock(caller.id);
    const repeated = await findRepeated(tx, caller.id, request);
    if (replacesId) await dismissRequest(tx, caller.id, replacesId);
    if (!repeated) await tx.locationRequests.add(request);
    return repeated ?? request;
  });
  return presentRequest(await findRequest(context, id));
}
