import { newestFirst, type Inspection } from "@onceover/core";
import type { Stores } from "@/stores";

// With 500 unsent inspections and 5,000 cars, this keeps storage under Android's default 6 MB.
const BUDGET_CHARACTERS = 1_000_000;
// These outrank whatever a search of old reports brings in.
const NEWEST_KEPT_FIRST = 200;

/** Saves the server's inspections for offline lists, and drops those that no longer fit. */
export async function cacheInspections({ cached, hasAccessTo }: Stores, inspections: Inspection[]) {
  const changed = inspections.flatMap((inspection) => {
    const saved = cached.get(inspection.id)?.inspection;
    const text = JSON.stringify(inspection);
    // A slow list can arrive after the upload that it knows nothing of.
    const isOutdated = saved?.status === "uploaded" && inspection.status !== "uploaded";
    if (isOutdated || text === JSON.stringify(saved) || !hasAccessTo(inspection.locationId))
      return [];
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
