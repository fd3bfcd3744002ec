import { newestFirst, type Inspection } from "@onceover/core";
import type { Stores } from "@/stores";

// With 500 unsent inspections and 5,000 cars, this keeps storage under Android's default 6 MB.
const BUDGET_CHARACTERS = 1_000_000;
// These outrank whatever a search of old reports brings in.
const NEWEST_KEPT_FIRST = 200;

/** Saves the server's inspections for offline lists, and drops those that no longer fit. */
export async function cacheInspections({ cached }: Stores, inspections: Inspection[]) {
  const changed = inspections.flatMap((inspection) => {
    const text = JSON.stringify(inspection);
    const isSaved = text === JSON.stringify(cached.get(inspection.id)?.inspection);
    return isSaved ? [] : [{ inspection, savedAt: Date.now(), size: text.length }];
  });
  const byId = new Map([...cached.all(), ...changed].map((entry) => [entry.inspection.id, entry]));
  const entries = [...byId.values()].sort((a, b) => newestFirst(a.inspection, b.inspection));
  const older = entries.splice(NEWEST_KEPT_FIRST).sort((a, b) => b.savedAt - a.savedAt);

  let used = 0;
  for (const entry of [...entries, ...older]) {
    used += entry.size;
    if (used > BUDGET_CHARACTERS) await cached.remove(entry.inspection.id);
    else if (changed.includes(entry)) await cached.put(entry.inspection.id, entry);
  }
}
