import type { Location, LocationChange, LocationQuery, NewLocation, Page } from "@onceover/core";
import type { AuthenticatedContext, Context } from "../context";
import type { LocationOverview, Transaction } from "../models";
import { problems } from "../problems";
import { isManager, locationIdsOf, requireManager, requireOperator } from "./access";
import { presentCompany } from "./companies";
import { createLocationWithManager } from "./locationSetup";
import { storeLogo } from "./logos";
import { addManager } from "./managers";
import { readPage } from "./paging";
import { lockTeam } from "./team";
import type { Upload } from "./uploads";
import { userWithEmail } from "./users";

function presentLocation(
  { mailer }: Context,
  { createdAt, ...location }: LocationOverview,
): Location {
  const [manager] = location.managers;
  return {
    ...location,
    trialEndsAt: location.trialEndsAt?.toISOString() ?? null,
    company: presentCompany(location.company),
    manager: manager ? { displayName: manager.displayName, email: manager.email } : null,
    supportEmail: mailer.replyAddress ?? null,
  };
}

export async function readLocation(context: Context, tx: Transaction, id: string) {
  const [location] = await tx.locations.list({ ids: [id] }, { limit: 1 });
  if (!location) throw problems.notFound("location");
  return presentLocation(context, location);
}

export function listLocations(
  context: AuthenticatedContext,
  query: LocationQuery,
): Promise<Page<Location>> {
  const { models, caller } = context;
  const ids = caller.isOperator ? undefined : locationIdsOf(caller);
  return readPage(query, {
    read: (slice) => models.locations.list({ ids, words: query.q?.split(/\s+/) }, slice),
    positionOf: ({ createdAt, id }) => ({ at: createdAt, id }),
    present: (location) => presentLocation(context, location),
  });
}

export async function createLocation(
  context: AuthenticatedContext,
  details: NewLocation,
  logo?: Upload,
) {
  requireOperator(context.caller);
  const { managerEmail, trialEndsAt, ...store } = details;
  const logoId = logo ? await storeLogo(context, logo) : null;
  return context.models.transaction(async (tx) => {
    const manager = await userWithEmail(tx, managerEmail, context.clock());
    const setup = { manager, store, trialEndsAt, logoId };
    return readLocation(context, tx, await createLocationWithManager(context, tx, setup));
  });
}

export function changeLocation(
  context: AuthenticatedContext,
  id: string,
  { managerEmail, status, trialEndsAt, ...details }: LocationChange,
): Promise<Location> {
  const { models, caller } = context;
  if (!caller.isOperator) requireManager(caller, id);
  if (managerEmail || status || trialEndsAt !== undefined) requireOperator(caller);

  return models.transaction(async (tx) => {
    // An unknown location is a 404 before anyone is seated there.
    await readLocation(context, tx, id);
    if (managerEmail) await addManager(context, tx, id, managerEmail);

    const team = await lockTeam(tx, id);
    if (status === "active" && !team.some(isManager)) throw problems.noManager();
    await tx.locations.update(id, {
      ...details,
      ...(status && { status }),
      ...(trialEndsAt !== undefined && { trialEndsAt: trialEndsAt ? new Date(trialEndsAt) : null }),
    });
    return readLocation(context, tx, id);
  });
}
