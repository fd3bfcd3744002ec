import { photoProblem, stampText } from "@onceover/core";
import type { Device } from "@/device/types";
import type { Draft, DraftPhoto, PendingPhoto } from "@/stores/draft";
import { photoPaths } from "../paths";
import { STAMPED, UPRIGHT } from "./sizes";

/**
 * Writes a shot's upright, stamped and small files. The camera's picture is decoded once, off the
 * JavaScript thread, and its upright copy once more for all the rest.
 */
export async function stampPhoto(
  { files, images, crypto }: Device,
  draft: Draft,
  { id, step, takenAt }: PendingPhoto,
): Promise<DraftPhoto> {
  const paths = photoPaths(draft, id);
  const { uri, width, height } = await images.resize(files.uri(paths.raw), UPRIGHT);
  await files.moveIn(uri, paths.upright);

  const text = stampText(draft.mva, takenAt);
  const upright = await files.read(paths.upright);
  const { full, small, measured } = await images.stamp(upright, text, STAMPED);
  await files.write(paths.stamped, full);
  await files.write(paths.small, small);

  const [sha256, problem] = [await crypto.sha256(full), photoProblem(measured, step)];
  return { id, step, takenAt, stampText: text, width, height, sha256, problem };
}
