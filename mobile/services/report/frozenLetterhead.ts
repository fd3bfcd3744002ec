import type { Location } from "@onceover/core";
import type { Letterhead } from "@/stores/letterhead";
import type { Context } from "../context";
import { frozenLogoPath, logoPathOnPhone, type InspectionRef } from "../paths";

/** Keeps the company, its logo and the location as they are at Finish. */
export async function freezeLetterhead(
  { device: { files } }: Context,
  inspection: InspectionRef,
  { name, address, company }: Location,
): Promise<Letterhead> {
  const logo = company.logoPath && logoPathOnPhone(company.logoPath);
  if (logo && files.exists(logo))
    await files.write(frozenLogoPath(inspection), await files.read(logo));
  return {
    companyName: company.name,
    companyAddress: company.address,
    companyPhone: company.phone,
    locationName: name,
    locationAddress: address,
  };
}
