import { seenAt, type InspectionRecord, type KnownHistory } from "@onceover/core";
import { t } from "@/locales";
import type { Draft } from "@/stores/draft";
import { newUnsent } from "@/stores/unsent";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import type { Fleet } from "../fleet";
import type { PhotoProcessor } from "../photos/photoProcessor";
import { removeStrayFiles } from "../photos/strayFiles";
import { freezeLetterhead } from "../report/frozenLetterhead";
import { singleFlight } from "../singleFlight";
import type { EditDraft } from "./editDraft";
import type { HistoryCheck } from "./knownHistory";
import { whatIsMissing } from "./progress";
import { needsMileageConfirmed } from "./readings";
import { recordOf } from "./record";
import { agreementOf } from "./rental";

interface Collaborators {
  edit: EditDraft;
  photoProcessor: PhotoProcessor;
  historyCheck: HistoryCheck;
  fleet: Fleet;
}

/** All that Review shows of the car's history. */
const shownHistory = (draft: Draft) =>
  JSON.stringify([
    draft.previousMileage,
    draft.previousInspectionId,
    draft.laterInspection?.completedAt,
    draft.existingDamage?.map(({ id }) => id) ?? [],
    agreementOf(draft),
  ]);

/** With no answer at Finish the history is as of the last one. The agreement stays as shown. */
const unconfirmed = (draft: Draft): Draft => ({
  ...draft,
  previousMileageOffline: true,
  typedAgreement: agreementOf(draft),
});

/** Freezes a draft into the record that is reported and uploaded. A second tap joins the first. */
export function createFinish(
  context: Context,
  { edit, photoProcessor, historyCheck, fleet }: Collaborators,
) {
  const { device, stores } = context;

  /** Whatever the clock says, it comes after the inspection that it cites. */
  function estimateOrder(record: InspectionRecord, clockCorrectionMs: number): string {
    const last = fleet.getCached(record).vehicle.lastInspection;
    const earliest = last?.id === record.previousInspectionId ? Date.parse(last.orderedAt) + 1 : 0;
    return new Date(
      Math.max(earliest, Date.parse(seenAt(record)) + clockCorrectionMs),
    ).toISOString();
  }

  // Customers are billed on these figures, so none is frozen that the inspector has not seen.
  function requireSeen(draft: Draft, seen: Draft) {
    if (draft.mileage !== seen.mileage) throw new UserFacingError(t("missing.glance"));
    if (shownHistory(draft) !== shownHistory(seen))
      throw new UserFacingError(t("missing.historyChanged"));
    if (needsMileageConfirmed(draft)) throw new UserFacingError(t("missing.confirmation"));
  }

  async function freeze(draft: Draft, seen: Draft) {
    const { user, locations, clockCorrectionMs } = stores.session.getState();
    const location = locations.find(({ id }) => id === draft.locationId);
    if (!user || !location) throw new UserFacingError(t("failure.notAMember"));
    const missing = whatIsMissing(draft);
    if (missing) throw new UserFacingError(t(`missing.${missing}`));
    requireSeen(draft, seen);
    if (draft.shots.length > 0) throw new Error("A picture arrived during Finish");

    await removeStrayFiles(context, draft);
    const letterhead = await freezeLetterhead(context, draft, location);
    const record = recordOf(draft, {
      inspector: user,
      clockCorrectionMs: draft.previousMileageOffline ? null : clockCorrectionMs,
      randomId: device.crypto.randomId,
    });
    await stores.unsent.put(
      draft.id,
      newUnsent(record, letterhead, estimateOrder(record, clockCorrectionMs)),
    );
  }

  const withAnswer = (draft: Draft, answer?: KnownHistory) =>
    answer ? { ...draft, ...answer } : unconfirmed(draft);

  return singleFlight(async (draftId: string) => {
    const seen = stores.drafts.get(draftId);
    if (!seen) return;
    const [answer] = await Promise.all([
      historyCheck.atFinish(seen),
      photoProcessor.processPending(draftId),
    ]);
    if (answer && shownHistory({ ...seen, ...answer }) !== shownHistory(seen))
      await edit(draftId, answer);
    await stores.drafts.removeAfter(draftId, (draft) => freeze(withAnswer(draft, answer), seen));
  });
}
