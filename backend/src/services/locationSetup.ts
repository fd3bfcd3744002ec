import { randomUUID } from "node:crypto";
import type { StoreDetails } from "@onceover/core";
import type { Context } from "../context";
import type { Transaction, UserRow } from "../models";
import { problems } from "../problems";
import { isManager } from "./access";
import { takeSeat } from "./team";

type Person = Pick<UserRow, "id" | "email">;

interface LocationSetup {
  manager: Person;
  store: StoreDetails;
  logoId: string | null;
  trialEndsAt: string;
}

/** Nobody is a manager in one place and an employee in another, so that each user has one role. */
export async function requireCanManage(
  { operatorEmails }: Context,
  tx: Transaction,
  person: Person,
  locationId: string,
) {
  if (operatorEmails.includes(person.email)) throw problems.operatorAsManager();
  await tx.lock(person.id);
  const seats = await tx.memberships.seatsOf(person.id);
  const elsewhere = seats.filter((seat) => seat.locationId !== locationId);
  if (!elsewhere.every(isManager)) throw problems.employedElsewhere();
}

/** Creates a location with its manager in the first seat, and gives its id. */
export async function createLocationWithManager(
  context: Context,
  tx: Transaction,
  founding: LocationSetup,
) {
  const { manager, store, trialEndsAt } = founding;
  const id: string = randomUUID();
  const now = context.clock();
  await requireCanManage(context, tx, manager, id);
  await tx.locations.add({
    id,
    name: store.name,
    address: store.address,
    phone: store.phone,
    companyId: await findOrCreateCompany(tx, founding, now),
    status: "active",
    trialEndsAt: new Date(trialEndsAt),
    createdBy: manager.id,
    createdAt: now,
  });
  await takeSeat(tx, { locationId: id, userId: manager.id, role: "manager", joinedAt: now });
  return id;
}

// "O’Neil Rentals, Inc." and "o'neil rentals inc" are one company.
const names = new Intl.Collator("en", { sensitivity: "base", ignorePunctuation: true });

async function findOrCreateCompany(tx: Transaction, founding: LocationSetup, createdAt: Date) {
  const { manager, store, logoId } = founding;
  const { companyName: name, address, phone } = store;
  const seats = await tx.memberships.seatsOf(manager.id);
  const own = await tx.companies.findAll(seats.map(({ companyId }) => companyId));
  const namesake = own.find((company) => names.compare(company.name, name) === 0);
  if (namesake) {
    if (logoId && !namesake.logoId) await tx.companies.update(namesake.id, { logoId });
    return namesake.id;
  }
  const id = randomUUID();
  await tx.companies.add({ id, name, address, phone, logoId, ownerId: manager.id, createdAt });
  return id;
}
