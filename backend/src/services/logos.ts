import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import sharp, { type Metadata } from "sharp";
import type { Context } from "../context";
import { putBytes } from "../media";
import { orUnavailable, problems } from "../problems";
import { openStored, type Download } from "./downloads";
import { checkUpload, LOGO, wrongFormat, type Upload } from "./uploads";

// Sharp in a report's header, and small enough to travel inside every PDF.
const LARGEST = { width: 800, height: 400 };

// A file of 2 MB can unpack to gigabytes, so logos are opened one at a time, and only up to a size.
const serially = pLimit(1);
const MAX_DECODING_BYTES = 128 * 1024 * 1024;
const ROWS_IN_A_BAND = 3000;

export const logoFolder = (id: string) => `logos/${id}`;

const logoKey = (id: string) => `${logoFolder(id)}/logo.png`;

/** An interlaced picture is held whole, and any other only a band at a time. */
function decodingBytes({ width, height, channels, depth, format, isProgressive }: Metadata) {
  const rowBytes = width * channels * (depth === "ushort" ? 2 : 1);
  const wholeBytes = rowBytes * height * (format === "jpeg" ? 2 : 1);
  return rowBytes * Math.min(height, ROWS_IN_A_BAND) + (isProgressive ? wholeBytes : 0);
}

async function shrink(upload: Upload): Promise<Buffer> {
  const picture = sharp(upload.path, { autoOrient: true, failOn: "error" });
  if (decodingBytes(await picture.metadata()) > MAX_DECODING_BYTES)
    throw problems.logoTooDetailed();
  return picture
    .resize({ ...LARGEST, fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(() => {
      throw wrongFormat(upload, LOGO);
    });
}

/** Stores a logo as an upright PNG, and gives its id. */
export async function storeLogo({ models, media, clock }: Context, upload: Upload) {
  await checkUpload(upload, LOGO);
  const png = await serially(shrink, upload);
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
