import type { Location, LocationChange, NewLocation, Page, PageQuery } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { LocationOverview, Queries } from "../models";
import { problems } from "../problems";
import { locationIdsOf, requireMember, requireOperator } from "./access";
import { presentCompany } from "./companies";
import { createLocationWithManager, requireCanManage } from "./locationSetup";
import { storeLogo } from "./logos";
import { readPage } from "./paging";
import { takeSeat } from "./team";
import type { Upload } from "./uploads";
import { userWithEmail } from "./users";

const presentLocation = ({ createdAt, ...location }: LocationOverview): Location => ({
  ...location,
  trialEndsAt: location.trialEndsAt?.toISOString() ?? null,
  company: presentCompany(location.company),
});

export async function readLocation({ locations }: Queries, id: string): Promise<Location> {
  const [location] = await locations.list({ ids: [id] }, { limit: 1 });
  if (!location) throw problems.notFound("location");
  return presentLocation(location);
}

export function listLocations(
  { models, caller }: AuthenticatedContext,
  query: PageQuery,
): Promise<Page<Location>> {
  const filter = caller.isOperator ? {} : { ids: locationIdsOf(caller) };
  return readPage(query, {
    read: (slice) => models.locations.list(filter, slice),
    positionOf: ({ createdAt, id }) => ({ at: createdAt, id }),
    present: presentLocation,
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
    const id = await createLocationWithManager(context, tx, {
      manager,
      store,
      trialEndsAt,
      logoId,
    });
    return readLocation(tx, id);
  });
}

export function changeLocation(
  context: AuthenticatedContext,
  id: string,
  change: LocationChange,
): Promise<Location> {
  const { models, clock, caller } = context;
  // An outsider gets a 404, and a member a 403.
  if (!caller.isOperator) requireMember(caller, id);
  requireOperator(caller);

  const { managerEmail, status, trialEndsAt } = change;
  return models.transaction(async (tx) => {
    const named = managerEmail ? await userWithEmail(tx, managerEmail, clock()) : null;
    if (named) await requireCanManage(context, tx, named, id);

    await tx.lock(id);
    const hadManager = (await readLocation(tx, id)).manager !== null;
    if (status === "active" && !hadManager && !named) throw problems.noManager();

    // An earlier manager keeps their seat until the new one removes them.
    if (named) {
      await takeSeat(tx, { locationId: id, userId: named.id, role: "manager", joinedAt: clock() });
    }
    await tx.locations.update(id, {
      ...(named && !hadManager && { status: "active" }),
      ...(status && { status }),
      ...(trialEndsAt !== undefined && { trialEndsAt: trialEndsAt ? new Date(trialEndsAt) : null }),
    });
    return readLocation(tx, id);
  });
}
