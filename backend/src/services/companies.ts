import type { Company, CompanyChange } from "@onceover/core";
import type { Call } from "../context";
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
const ownLocationIn = ({ caller }: Call, companyId: string) =>
  caller.seats.find((seat) => seat.companyId === companyId)?.locationId ?? null;

async function findCompany({ models }: Call, id: string) {
  const [company] = await models.companies.findAll([id]);
  if (!company) throw problems.notFound("company");
  return company;
}

export async function changeCompany(call: Call, id: string, change: CompanyChange, logo?: Upload) {
  requireManager(call.caller, ownLocationIn(call, id), "company");
  const { name, companyName = name, removeLogo, ...contact } = change;
  await call.models.companies.update(id, {
    ...contact,
    ...(companyName && { name: companyName }),
    ...(removeLogo && { logoId: null }),
    ...(logo && { logoId: await storeLogo(call, logo) }),
  });
  return presentCompany(await findCompany(call, id));
}

export async function openCompanyLogo(call: Call, id: string) {
  requireMember(call.caller, ownLocationIn(call, id), "company");
  return openLogo(call, (await findCompany(call, id)).logoId);
}
