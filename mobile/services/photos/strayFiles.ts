import type { Draft } from "@/stores/draft";
import type { Context } from "../context";
import { folderOf, photoPaths } from "../paths";

/** A kill, or a retake during stamping, can leave files that belong to no photo. */
export async function removeStrayFiles({ device: { files }, log }: Context, draft: Draft) {
  const needed = draft.photos
    .map(({ id }) => photoPaths(draft, id))
    .flatMap(({ stamped, small }) => [stamped, small]);
  const present = files.list(folderOf(draft)).map(({ name }) => `${folderOf(draft)}/${name}`);
  const strays = present.filter((path) => !needed.includes(path));
  await Promise.all(strays.map(files.remove)).catch(log.failed("Removing stray files"));
}
