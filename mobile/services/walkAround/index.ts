import { startBlock, toInstant, type InspectionKind, type Location } from "@onceover/core";
import { t } from "@/locales";
import type { Draft } from "@/stores/draft";
import { NO_PHOTOS } from "@/stores/draftPhotos";
import { serverNow } from "@/stores/session";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import type { Fleet, KnownVehicle } from "../fleet";
import { folderOf } from "../paths";
import { createPhotoProcessor } from "../photos/photoProcessor";
import { createEditDraft } from "./editDraft";
import { createFinish } from "./finish";
import { createHistoryCheck } from "./knownHistory";
import { createCaptures } from "./captures";

export type { DraftEdit } from "./editDraft";
export * from "./edits";
export { isOvertaken, WAIT_FOR_SERVER_MS } from "./knownHistory";
export * from "./openPin";
export * from "./pinEdits";
export * from "./progress";
export * from "./readings";
export * from "./rental";
export type { CameraCapture, CapturePurpose } from "./captures";

const EMPTY_DRAFT = {
  ...NO_PHOTOS,
  skippedSteps: [],
  damages: [],
  clearedDamageIds: [],
  typedAgreement: null,
  mileage: null,
  mileageSource: null,
  confirmedDifference: null,
  fuel: null,
  warningLights: false,
  lowTire: false,
} satisfies Partial<Draft>;

/** A draft's life, from Start to Finish or Discard. */
export function createWalkAround(context: Context, fleet: Fleet) {
  const { device, stores, log } = context;
  const edit = createEditDraft(context);
  const photoProcessor = createPhotoProcessor(context, edit);
  const historyCheck = createHistoryCheck(context, fleet, edit);

  return {
    ...createCaptures(context, edit, photoProcessor),
    edit,
    confirmPrevious: historyCheck.atSync,
    processPending: photoProcessor.processPending,
    finish: createFinish(context, { edit, photoProcessor, historyCheck, fleet }),

    /** `known` is what the scan showed; Start itself never waits for the server. */
    async start(
      location: Location,
      kind: InspectionKind,
      { vehicle, history }: KnownVehicle,
    ): Promise<Draft> {
      const session = stores.session.getState();
      const now = serverNow(session);
      const block = startBlock(location, now);
      if (block) throw new UserFacingError(t(`block.${block}`));
      const draft: Draft = {
        ...EMPTY_DRAFT,
        ...history,
        id: device.crypto.randomId(),
        locationId: location.id,
        mva: vehicle.mva,
        kind,
        startedAt: toInstant(new Date()),
        startedBy: session.user,
        serverStartedAt: history.previousMileageOffline ? null : now.toISOString(),
        lastAtStartId: history.previousInspectionId,
        unsentAtStart: fleet.unknownToServer(vehicle).map(({ id }) => id),
      };
      await stores.drafts.put(draft.id, draft);
      // With no answer the draft stays marked "as of last sync", and every sync asks again.
      historyCheck.atStart(draft).catch(log.failed("Confirming a car's history"));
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
