import { randomUUID } from "node:crypto";
import sharp from "sharp";
import type { Context } from "../context";
import { putBytes } from "../media";
import { orUnavailable, problems } from "../problems";
import { openStored, type Download } from "./downloads";
import { checkUpload, LOGO, wrongFormat, type Upload } from "./uploads";

// Sharp in a report's header, and small enough to travel inside every PDF.
const LARGEST = { width: 800, height: 400 };

export const logoFolder = (id: string) => `logos/${id}`;

const logoKey = (id: string) => `${logoFolder(id)}/logo.png`;

/** Stores a logo as an upright PNG, and gives its id. */
export async function storeLogo({ models, media, clock }: Context, upload: Upload) {
  await checkUpload(upload, LOGO);
  const png = await sharp(upload.path, { autoOrient: true, failOn: "error" })
    .resize({ ...LARGEST, fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(() => {
      throw wrongFormat(upload, LOGO);
    });
  const id: string = randomUUID();
  await models.logos.add({ id, createdAt: clock() });
  await orUnavailable(putBytes(media, logoKey(id), png));
  return id;
}

/** The API path of a company's or a request's logo. It changes whenever the logo does. */
export const logoPathOf = (holderPath: string, logoId: string | null) =>
  logoId && `${holderPath}/logo?v=${logoId}`;

export async function openLogo(context: Context, id: string | null): Promise<Download> {
  if (!id) throw problems.notFound("logo");
  return { ...(await openStored(context, logoKey(id))), type: "image/png" };
}
