import {
  recordSchema,
  stepsWithoutPhoto,
  toInstant,
  type Location,
  type User,
} from "@onceover/core";
import { t } from "@/locales";
import type { Draft } from "@/stores/draft";
import { serverNow } from "@/stores/session";
import type { Letterhead } from "@/stores/unsent";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import type { Fleet } from "../fleet";
import { singleFlight } from "../singleFlight";
import { folderOf, frozenLogoPath, logoPathOnPhone, photoPaths } from "../paths";
import type { PhotoProcessor } from "../photos/photoProcessor";
import { inWalkingOrder, needsMileageConfirmed, whatIsMissing } from "./progress";

const letterheadOf = ({ name, address, company }: Location): Letterhead => ({
  companyName: company.name,
  companyAddress: company.address,
  companyPhone: company.phone,
  locationName: name,
  locationAddress: address,
});

/** Freezes a draft into the record that is reported and uploaded. A second tap joins the first. */
export function createFinish(
  { device, stores, log }: Context,
  { photoProcessor, fleet }: { photoProcessor: PhotoProcessor; fleet: Fleet },
) {
  const { files } = device;

  function recordOf(draft: Draft, inspector: User) {
    const skipped = stepsWithoutPhoto(draft.photos).map(({ id: step }) => ({
      id: device.crypto.randomId(),
      step,
      skipped: true,
    }));
    const taken = draft.photos.map((photo) => ({ ...photo, skipped: false }));
    return recordSchema.parse({
      ...draft,
      createdBy: inspector.id,
      inspectorName: inspector.displayName,
      completedAt: toInstant(new Date()),
      mileageSource: draft.mileage === null ? null : draft.mileageSource,
      photos: inWalkingOrder([...taken, ...skipped]).map((photo, index) => ({ ...photo, index })),
    });
  }

  /** Whatever the clock says, it comes after all that this phone knows of the car. */
  function estimateOrder(draft: Draft): string {
    const now = serverNow(stores.session.getState());
    const newestKnown = fleet.getCached(draft).vehicle.lastInspection?.orderedAt;
    return new Date(
      Math.max(now.getTime(), newestKnown ? Date.parse(newestKnown) + 1 : 0),
    ).toISOString();
  }

  async function freezeLogo(draft: Draft, { company }: Location) {
    const logo = company.logoPath && logoPathOnPhone(company.logoPath);
    if (logo && files.exists(logo))
      await files.write(frozenLogoPath(draft), await files.read(logo));
  }

  /** A kill, or a retake during stamping, can leave files that belong to no photo. */
  async function removeStrayFiles(draft: Draft) {
    const needed = draft.photos
      .map(({ id }) => photoPaths(draft, id))
      .flatMap(({ stamped, small }) => [stamped, small]);
    const present = files.list(folderOf(draft)).map(({ name }) => `${folderOf(draft)}/${name}`);
    const strays = present.filter((path) => !needed.includes(path));
    await Promise.all(strays.map(files.remove)).catch(log.failed("Removing stray files"));
  }

  async function freeze(draft: Draft, seenMileage: Draft["mileage"] | undefined) {
    const { user, locations } = stores.session.getState();
    const location = locations.find(({ id }) => id === draft.locationId);
    if (!user || !location) throw new UserFacingError(t("failure.notAMember"));
    const missing = whatIsMissing(draft);
    if (missing) throw new UserFacingError(t(`missing.${missing}`));
    // Customers are billed on this number, so none is frozen that the inspector has not seen.
    if (draft.mileage !== seenMileage) throw new UserFacingError(t("missing.glance"));
    if (needsMileageConfirmed(draft)) throw new UserFacingError(t("missing.confirmation"));
    if (draft.shots.length > 0) throw new Error("A picture arrived during Finish");

    await removeStrayFiles(draft);
    await freezeLogo(draft, location);
    await stores.unsent.put(draft.id, {
      record: recordOf(draft, user),
      letterhead: letterheadOf(location),
      orderedAt: estimateOrder(draft),
      isRecordConfirmed: false,
      confirmedFileIds: [],
      refusals: [],
    });
  }

  return singleFlight(async (draftId: string) => {
    const seenMileage = stores.drafts.get(draftId)?.mileage;
    await photoProcessor.processPending(draftId);
    await stores.drafts.removeAfter(draftId, (draft) => freeze(draft, seenMileage));
  });
}
