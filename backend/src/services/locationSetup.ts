import { randomUUID } from "node:crypto";
import type { StoreDetails } from "@onceover/core";
import type { Context } from "../context";
import type { Transaction } from "../models";
import { findOwnCompany, type CompanyChoice } from "./companies";
import { pendingRequestsOf } from "./locationRequests";
import { requireCanManage, type Person } from "./managers";
import { takeSeat } from "./team";

interface LocationSetup {
  manager: Person;
  store: StoreDetails & CompanyChoice;
  logoId: string | null;
  trialEndsAt: string;
}

/** Creates a location with its manager in the first seat, and gives its id. */
export async function createLocationWithManager(
  context: Context,
  tx: Transaction,
  setup: LocationSetup,
) {
  const { manager, store, trialEndsAt } = setup;
  const id: string = randomUUID();
  const now = context.clock();
  await requireCanManage(context, tx, manager, id);
  await tx.locations.add({
    id,
    name: store.name,
    address: store.address,
    phone: store.phone,
    companyId: await findOrCreateCompany(tx, setup, now),
    status: "active",
    trialEndsAt: new Date(trialEndsAt),
    createdBy: manager.id,
    createdAt: now,
  });
  await takeSeat(tx, { locationId: id, userId: manager.id, role: "manager", joinedAt: now });
  await linkPendingRequests(tx, manager.id);
  return id;
}

async function findOrCreateCompany(tx: Transaction, setup: LocationSetup, createdAt: Date) {
  const { manager, store, logoId } = setup;
  const own = await findOwnCompany(tx, manager.id, store);
  if (own) {
    if (logoId && !own.logoId) await tx.companies.update(own.id, { logoId });
    return own.id;
  }
  const id = randomUUID();
  const { companyName: name, address, phone } = store;
  await tx.companies.add({ id, name, address, phone, logoId, ownerId: manager.id, createdAt });
  return id;
}

/** Requests that were made before their company existed join it too, whatever it is renamed to. */
async function linkPendingRequests(tx: Transaction, managerId: string) {
  for (const request of await pendingRequestsOf(tx, managerId)) {
    const company = await findOwnCompany(tx, managerId, request);
    if (company) await tx.locationRequests.update(request.id, { companyId: company.id });
  }
}
