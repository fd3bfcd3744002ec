import type { Inspection, InspectionRecord } from "@onceover/core";
import { t } from "@/locales";
import type { Unsent } from "@/stores/unsent";
import { isDeleted } from "../api";
import type { Context } from "../context";
import { UserFacingError } from "../errors";
import type { Fleet } from "../fleet";
import type { History } from "../history";
import type { Reports } from "../report";
import type { Lane, Lanes } from "./lanes";
import { filesOnServer, partsOf, type Part } from "./parts";
import { createProgress } from "./progress";

export interface Collaborators {
  fleet: Fleet;
  history: History;
  reports: Reports;
}

/** Sends one inspection: the record, then whichever files the server says it lacks. */
export function createSender(
  { device, stores, api, log }: Context,
  { fleet, history, reports }: Collaborators,
  lanes: Lanes,
) {
  const { files } = device;
  const progress = createProgress(stores, fleet, history);

  /** Sent again, a record changes nothing and tells what the server has of it. */
  async function sendRecord(record: InspectionRecord, inLane: Lane) {
    const sending = inLane(record, () => api.sendRecord(record));
    const inspection = await sending.catch(progress.failed(record.id, null));
    await progress.recordArrived(inspection);
    return inspection;
  }

  async function sendFile(inspection: Inspection, { path, type, ...upload }: Part) {
    if (!files.exists(path)) throw new UserFacingError(t("failure.fileMissing"));
    await lanes.files(inspection, async () => {
      const sha256 = upload.sha256 ?? (await device.crypto.sha256(await files.read(path)));
      await api.sendFile(inspection.id, { ...upload, sha256 }, files.formPart(path, type));
    });
    await progress.fileArrived(inspection.id, upload.photoId);
  }

  async function sendMissingFiles(inspection: Inspection) {
    const refusals = stores.unsent.get(inspection.id)?.refusals ?? [];
    const settled = [...filesOnServer(inspection), ...refusals.map(({ fileId }) => fileId)];
    const sendings = partsOf(inspection)
      .filter(({ photoId }) => !settled.includes(photoId))
      .map(async (part) => {
        if (part.step === "report") await reports.make(inspection.id);
        await sendFile(inspection, part).catch(progress.failed(inspection.id, part.photoId));
      });
    // A file that failed is still missing from the server's next answer.
    await Promise.all(sendings.map((sending) => sending.catch(log.failed("Uploading a file"))));
  }

  async function complete(record: InspectionRecord, justTaken: Inspection | null) {
    await sendMissingFiles(justTaken ?? (await sendRecord(record, lanes.files)));
    const inspection = await sendRecord(record, lanes.files);
    if (inspection.status === "uploaded") await progress.allArrived(inspection);
  }

  return async function send({ record, isRecordConfirmed }: Unsent) {
    try {
      const justTaken = isRecordConfirmed ? null : await sendRecord(record, lanes.newRecords);
      await lanes.inspections(record, () =>
        progress.whileSending(record.id, () => complete(record, justTaken)),
      );
    } catch (error) {
      if (!isDeleted(error)) throw error;
      await history.removeFromPhone(record);
    }
  };
}
