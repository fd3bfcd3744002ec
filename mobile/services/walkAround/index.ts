import { startBlock, toInstant, type InspectionKind, type Location } from "@onceover/core";
import { t } from "@/locales";
import type { Draft } from "@/stores/draft";
import { serverNow } from "@/stores/session";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import type { Fleet, KnownVehicle } from "../fleet";
import { folderOf } from "../paths";
import { createPhotoProcessor } from "../photos/photoProcessor";
import { createEditDraft } from "./editDraft";
import { createFinish } from "./finish";
import { createCaptures } from "./captures";

export type { DraftEdit } from "./editDraft";
export * from "./edits";
export * from "./progress";
export type { CameraCapture, CapturePurpose } from "./captures";

const EMPTY_DRAFT = {
  shots: [],
  photos: [],
  skippedSteps: [],
  damages: [],
  closeUpFor: null,
  odometer: null,
  mileage: null,
  mileageSource: null,
  confirmedDifference: null,
  fuel: null,
  warningLights: false,
  lowTire: false,
} satisfies Partial<Draft>;

const previousOf = ({ vehicle, reading }: KnownVehicle) => ({
  ...reading,
  previousInspectionId: vehicle.lastInspection?.id ?? null,
});

/** A draft's life, from Start to Finish or Discard. */
export function createWalkAround(context: Context, fleet: Fleet) {
  const { device, stores, log } = context;
  const edit = createEditDraft(context);
  const photoProcessor = createPhotoProcessor(context, edit);

  /** Has the server confirm the previous reading, if it answers before Finish. */
  async function confirmPrevious(draft: Draft) {
    await edit(draft.id, previousOf(await fleet.askAsOfStart(draft)));
  }

  return {
    ...createCaptures(context, edit, photoProcessor),
    edit,
    confirmPrevious,
    processPending: photoProcessor.processPending,
    finish: createFinish(context, { photoProcessor, fleet }),

    /** `known` is what the scan showed; Start itself never waits for the server. */
    async start(location: Location, kind: InspectionKind, known: KnownVehicle): Promise<Draft> {
      const block = startBlock(location, serverNow(stores.session.getState()));
      if (block) throw new UserFacingError(t(`block.${block}`));
      const car = { locationId: location.id, mva: known.vehicle.mva };
      const draft: Draft = {
        ...EMPTY_DRAFT,
        ...car,
        ...previousOf(known),
        id: device.crypto.randomId(),
        kind,
        startedAt: toInstant(new Date()),
        unsentAtStart: fleet.unknownToServer(car).map(({ record }) => record.id),
      };
      await stores.drafts.put(draft.id, draft);
      // With no answer the draft stays marked "as of last sync", and every sync asks again.
      confirmPrevious(draft).catch(log.failed("Confirming a car's history"));
      return draft;
    },

    async discard(draft: Draft) {
      await stores.drafts.remove(draft.id);
      // Lets a shot that is being stamped finish writing, so that no file is left behind.
      await photoProcessor.processPending(draft.id);
      if (!stores.unsent.get(draft.id)) await device.files.remove(folderOf(draft));
    },
  };
}
