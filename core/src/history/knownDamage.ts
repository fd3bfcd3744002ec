import { isSameSpot } from "../damage";
import type { InspectionRecord } from "../schemas/inspections";
import type { Damage, KnownDamage, Photo } from "../schemas/photos";

type DamageRecord = Pick<
  InspectionRecord,
  "id" | "completedAt" | "photos" | "damages" | "existingDamage" | "clearedDamageIds"
>;

/**
 * Every mark that these inspections made or listed, less those that they cleared, oldest first.
 * They are one car's undeleted inspections in order, and `earlier` is what was known without them.
 */
export function knownDamageOf(
  inspections: DamageRecord[],
  earlier: KnownDamage[] = [],
): KnownDamage[] {
  const listed = [...earlier, ...inspections.flatMap(({ existingDamage }) => existingDamage ?? [])];
  const madeIds = new Set(inspections.flatMap(({ damages }) => damages.map(({ id }) => id)));
  const known = new Map(listed.filter(({ id }) => !madeIds.has(id)).map((mark) => [mark.id, mark]));
  const onlyListed = new Set(known.values());
  const firstIds = new Map<string, string>();
  const firstIdOf = (id: string) => firstIds.get(id) ?? id;
  const clear = ({ clearedDamageIds }: DamageRecord) =>
    clearedDamageIds?.forEach((id) => known.delete(firstIdOf(id)));

  for (const inspection of inspections) {
    const isEarlier = (mark: KnownDamage) =>
      onlyListed.has(mark)
        ? Date.parse(mark.recordedAt) <= Date.parse(inspection.completedAt)
        : mark.inspectionId !== inspection.id;
    for (const damage of inspection.damages) {
      const mark = asKnownDamage(damage, inspection);
      const first =
        mayBeRepinned(damage, inspection) &&
        [...known.values()].find(
          (each) => isEarlier(each) && each.type === mark.type && isSameSpot(each, mark),
        );
      if (first) firstIds.set(mark.id, first.id);
      else known.set(mark.id, mark);
    }
    clear(inspection);
  }
  // A wrong clock can put a repair before the mark that it clears.
  inspections.forEach(clear);
  return [...known.values()].sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
}

/** Without a list of existing damage, inspectors pinned the same scratch at every visit. */
const mayBeRepinned = ({ isNew }: Damage, { existingDamage }: DamageRecord) =>
  !existingDamage && !isNew;

export const asKnownDamage = (
  { isNew, ...mark }: Damage,
  {
    id,
    photos,
    completedAt,
  }: { id: string; completedAt: string; photos: Pick<Photo, "id" | "step">[] },
): KnownDamage => ({
  ...mark,
  inspectionId: id,
  step: photos.find((photo) => photo.id === mark.photoId)?.step ?? "extra",
  recordedAt: completedAt,
});
