import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { bearer, formOf, type TestFile } from "./support";

/** The names of all files in and below a folder. */
export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

export const halfFilesUnder = (folder: string) =>
  filesUnder(folder).filter((name) => name.endsWith(".part"));

/** Sends all of an upload but the file's last bytes, like a phone whose signal has just faded. */
export async function beginUpload({ url }, { token }, record, file: TestFile) {
  const form = new Response(formOf(file));
  const body = Buffer.from(await form.arrayBuffer());
  const pause = body.indexOf(file.file) + file.file.length - 10;
  const upload = request(`${url}/inspections/${record.id}/files`, {
    method: "POST",
    headers: {
      ...bearer(token),
      ...Object.fromEntries(form.headers),
      "Content-Length": body.length,
    },
  });
  const outcome = once(upload, "response").then(
    ([response]) => response.resume().statusCode,
    () => "dropped",
  );
  upload.write(body.subarray(0, pause));
  return {
    outcome,
    finish: () => upload.end(body.subarray(pause)),
    cutOff: () => upload.destroy(),
  };
}

/** A PDF of this size that starts and ends as the small one does. */
export const largePdf = (pdf: Buffer, size: number) =>
  Buffer.concat([pdf, randomBytes(size - 2 * pdf.length), pdf]);
