import type { Location, LocationRequest } from "@onceover/core";
import { describeFailure } from "../config/logger";
import type { Mail } from "../config/mailer";
import type { AuthenticatedContext } from "../context";
import type { RequestWithRequester, Transaction } from "../models";
import { problems } from "../problems";
import { approvalMail, rejectionMail } from "../views/mails";
import { requireOperator } from "./access";
import { createLocationWithManager } from "./locationSetup";
import { findRequest, presentRequest } from "./locationRequests";
import { readLocation } from "./locations";

export const approveRequest = (
  context: AuthenticatedContext,
  id: string,
  trialEndsAt: string,
): Promise<Location> =>
  decide(context, id, async (tx, request) => {
    if (request.status === "rejected") throw problems.alreadyDecided(request.status);
    if (request.locationId) return { answer: await readLocation(context, tx, request.locationId) };

    const { requesterId, requester, logoId } = request;
    const manager = { id: requesterId, email: requester.email };
    const locationId = await createLocationWithManager(context, tx, {
      manager,
      store: request,
      logoId,
      trialEndsAt,
    });
    await tx.locationRequests.update(id, { status: "approved", locationId });
    const location = await readLocation(context, tx, locationId);
    return { answer: location, mail: approvalMail(requester.email, location, context.clock()) };
  });

export const rejectRequest = (
  context: AuthenticatedContext,
  id: string,
  reason: string,
): Promise<LocationRequest> =>
  decide(context, id, async (tx, request) => {
    if (request.status === "approved") throw problems.alreadyDecided(request.status);
    if (request.status === "rejected") return { answer: presentRequest(request) };

    const rejection = { status: "rejected", reason } as const;
    await tx.locationRequests.update(id, rejection);
    return {
      answer: presentRequest({ ...request, ...rejection }),
      mail: rejectionMail(request.requester.email, request.name, reason),
    };
  });

type Decision<Answer> = (
  tx: Transaction,
  request: RequestWithRequester,
) => Promise<{ answer: Answer; mail?: Mail }>;

/** Decisions on one person's requests take turns, so a second tap finds the first one's result. */
async function decide<Answer>(
  context: AuthenticatedContext,
  id: string,
  decision: Decision<Answer>,
) {
  const { models, mailer, logger, caller } = context;
  requireOperator(caller);
  const { requesterId } = await findRequest(context, id);
  const { answer, mail } = await models.transaction(async (tx) => {
    await tx.lock(requesterId);
    const request = await tx.locationRequests.find(id);
    if (!request) throw problems.notFound("request");
    return decision(tx, request);
  });
  // The app shows the decision too, so it neither waits for its mail nor falls with it.
  if (mail) {
    mailer.send(mail).catch((error: unknown) => {
      logger.error("Could not mail a decision", describeFailure(error));
    });
  }
  return answer;
}
