import type { Location } from "@onceover/core";
import pTimeout from "p-timeout";
import type { Letterhead } from "@/stores/letterhead";
import type { Context } from "../context";
import { fetchLogo } from "../logos";
import { frozenLogoPath, logoPathOnPhone, type InspectionRef } from "../paths";
import { dataUri, type Html } from "./html";

const WAIT_FOR_LOGO_MS = 4000;

/** Keeps the company, its logo and the location as they are at Finish. */
export async function freezeLetterhead(
  { device: { files } }: Context,
  inspection: InspectionRef,
  { name, address, phone, company }: Location,
): Promise<Letterhead> {
  const logo = company.logoPath && logoPathOnPhone(company.logoPath);
  if (logo && files.exists(logo))
    await files.write(frozenLogoPath(inspection), await files.read(logo));
  return {
    companyName: company.name,
    companyAddress: company.address,
    companyPhone: company.phone,
    logoPath: company.logoPath,
    locationName: name,
    locationAddress: address,
    locationPhone: phone,
  };
}

/** The logo as at Finish. One that had not reached the phone by then is fetched, given a signal. */
export async function frozenLogo(
  context: Context,
  inspection: InspectionRef,
  { logoPath }: Letterhead,
): Promise<Html | undefined> {
  const { device, stores, log } = context;
  const paths = [frozenLogoPath(inspection), ...(logoPath ? [logoPathOnPhone(logoPath)] : [])];
  if (logoPath && !paths.some(device.files.exists) && stores.runtime.getState().isOnline) {
    const fetching = pTimeout(fetchLogo(context, logoPath), { milliseconds: WAIT_FOR_LOGO_MS });
    await fetching.catch(log.failed("Fetching a logo"));
  }
  const path = paths.find(device.files.exists);
  return path ? dataUri("image/png", await device.files.readBase64(path)) : undefined;
}
