import type { Draft } from "@/stores/draft";
import type { Context } from "../context";
import { photoPaths } from "../paths";
import { removePhotoFiles } from "../photos/removePhotoFiles";

export type DraftEdit = (draft: Draft) => Partial<Draft>;
export type EditDraft = (draftId: string, change: DraftEdit | Partial<Draft>) => Promise<void>;

const pictureIds = ({ shots, photos }: Draft) => [...shots, ...photos].map(({ id }) => id);

/** Saves a change to a draft, and only then deletes the files of pictures that it dropped. */
export const createEditDraft =
  (context: Context): EditDraft =>
  async (draftId, change) => {
    let droppedFiles: string[] = [];
    await context.stores.drafts.update(draftId, (before) => {
      const after = { ...before, ...(typeof change === "function" ? change(before) : change) };
      const kept = pictureIds(after);
      const dropped = pictureIds(before).filter((id) => !kept.includes(id));
      droppedFiles = dropped.flatMap((id) => Object.values(photoPaths(before, id)));
      return after;
    });
    await removePhotoFiles(context, droppedFiles);
  };
