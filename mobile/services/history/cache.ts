import { newestFirst, type Inspection } from "@onceover/core";
import type { Stores } from "@/stores";

// All of it is read at launch, which more would slow.
const BUDGET_CHARACTERS = 1_000_000;
// These outrank whatever a search of old reports brings in.
const NEWEST_KEPT_FIRST = 200;

export const cachedInspections = ({ cached }: Stores) =>
  cached.all().map(({ inspection }) => inspection);

/** Saves the server's inspections for offline lists, and drops those that do not fit. */
export async function cacheInspections({ cached, hasAccessTo }: Stores, inspections: Inspection[]) {
  const changed = inspections.flatMap((inspection) => {
    const text = JSON.stringify(inspection);
    const isSaved = text === JSON.stringify(cached.get(inspection.id)?.inspection);
    if (isSaved || !hasAccessTo(inspection.locationId)) return [];
    return [[inspection.id, { inspection, savedAt: Date.now(), size: text.length }] as const];
  });
  const newest = Object.values({ ...cached.getState(), ...Object.fromEntries(changed) }).sort(
    (a, b) => newestFirst(a.inspection, b.inspection),
  );
  const older = newest.splice(NEWEST_KEPT_FIRST).sort((a, b) => b.savedAt - a.savedAt);

  let used = 0;
  const overBudget = new Set<string>();
  for (const { inspection, size } of [...newest, ...older]) {
    used += size;
    if (used > BUDGET_CHARACTERS) overBudget.add(inspection.id);
  }
  await Promise.all([
    cached.removeWhere((id) => overBudget.has(id)),
    cached.putAll(changed.filter(([id]) => !overBudget.has(id))),
  ]);
}
