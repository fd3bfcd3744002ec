import type { Company, CompanyChange } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { CompanyRow } from "../models";
import { problems } from "../problems";
import { requireManager, requireMember } from "./access";
import { logoPathOf, openLogo, storeLogo } from "./logos";
import type { Upload } from "./uploads";

export const presentCompany = ({ logoId, createdAt, ...company }: CompanyRow): Company => ({
  ...company,
  logoPath: logoPathOf(`/companies/${company.id}`, logoId),
});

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
