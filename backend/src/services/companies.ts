import {
  readsAlike,
  type Company,
  type CompanyChange,
  type NewLocationRequest,
} from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { CompanyRow, Queries } from "../models";
import { problems } from "../problems";
import { requireManager, requireMember } from "./access";
import { logoPathOf, openLogo, storeLogo } from "./logos";
import type { Upload } from "./uploads";

export const presentCompany = ({ logoId, createdAt, ...company }: CompanyRow): Company => ({
  ...company,
  logoPath: logoPathOf(`/companies/${company.id}`, logoId),
});

export type CompanyChoice = Pick<NewLocationRequest, "companyId" | "companyName">;

/** Which of a manager's own companies a store is meant for, if any. */
export async function findOwnCompany(
  { memberships, companies }: Queries,
  managerId: string,
  { companyId, companyName }: CompanyChoice,
) {
  const seats = await memberships.seatsOf(managerId);
  const own = await companies.findAll(seats.map((seat) => seat.companyId));
  return (
    own.find(({ id }) => id === companyId) ?? own.find(({ name }) => readsAlike(name, companyName))
  );
}

/** A company is reached through any of its locations where the caller has a seat. */
const ownLocationIn = ({ caller }: AuthenticatedContext, companyId: string) =>
  caller.seats.find((seat) => seat.companyId === companyId)?.locationId ?? null;

async function findCompany({ models }: AuthenticatedContext, id: string) {
  const [company] = await models.companies.findAll([id]);
  if (!company) throw problems.notFound("company");
  return company;
}

export async function changeCompany(
  context: AuthenticatedContext,
  id: string,
  change: CompanyChange,
  logo?: Upload,
) {
  requireManager(context.caller, ownLocationIn(context, id), "company");
  const { name, companyName = name, removeLogo, ...contact } = change;
  await context.models.companies.update(id, {
    ...contact,
    ...(companyName && { name: companyName }),
    ...(removeLogo && { logoId: null }),
    ...(logo && { logoId: await storeLogo(context, logo) }),
  });
  return presentCompany(await findCompany(context, id));
}

export async function openCompanyLogo(context: AuthenticatedContext, id: string) {
  requireMember(context.caller, ownLocationIn(context, id), "company");
  return openLogo(context, (await findCompany(context, id)).logoId);
}
