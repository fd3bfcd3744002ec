import type { Files } from "@/device/types";
import { referencePaths } from "../paths";
import type { Need } from "./needs";
import type { SavedFiles } from "./savedFiles";

export const REFERENCES_BUDGET_BYTES = 150_000_000;
/** Left free for the phone's own photos, which may be the only copies. */
export const KEPT_FREE_BYTES = 250_000_000;
// Fetching stops this far short, or the oldest car would come and go with every other check-out.
const SLACK_BYTES = 15_000_000;

/** Decides what stays on the phone. `allNeeds` gives the most needed first. */
export function createBudget(files: Files, saved: SavedFiles, allNeeds: () => Need[]) {
  const limit = () =>
    Math.min(REFERENCES_BUDGET_BYTES, saved.totalBytes() + files.freeBytes() - KEPT_FREE_BYTES);

  async function makeRoom(bytes: number) {
    let excess = saved.totalBytes() + bytes - limit();
    const needs = excess > 0 ? allNeeds() : [];
    for (let need = needs.pop(); need && excess > 0; need = needs.pop()) {
      excess -= saved.bytesOf(need.id);
      await saved.remove(need.id);
    }
  }

  return {
    makeRoom,
    bytesToFill: () => limit() - SLACK_BYTES,

    async trimTo(needs: Need[]) {
      const byId = new Map(needs.map((need) => [need.id, need]));
      for (const id of saved.ids()) {
        const [need, { record, photo }] = [byId.get(id), referencePaths(id)];
        if (!need) await saved.remove(id);
        else if (need.steps.length === 0)
          await saved.keepOnly(id, [record, ...need.photoIds.map(photo)]);
      }
      await makeRoom(0);
    },
  };
}
