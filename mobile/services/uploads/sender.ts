import type { InspectionRecord } from "@onceover/core";
import pLimit, { type LimitFunction } from "p-limit";
import { t } from "@/locales";
import { ApiError, isRefusal, problemCode } from "../api";
import type { Context } from "../context";
import { explain, PlainFailure } from "../failures";
import type { Fleet } from "../fleet";
import type { History } from "../history";
import type { Reports } from "../report";
import { filesOnServer, partsOf, type Part } from "./parts";

// iOS opens four connections to a host; the fourth stays free for the screen in hand.
const FILES_AT_ONCE = 3;

/** One attempt at everything that waits. It is called off when the server is out of reach. */
export interface Round {
  isCalledOff: boolean;
}

export interface Collaborators {
  fleet: Fleet;
  history: History;
  reports: Reports;
}

/** Sends one inspection: the record, then whichever files the server says it lacks. */
export function createSender(
  { device, stores, api }: Context,
  { fleet, history, reports }: Collaborators,
) {
  const { files } = device;
  // Records go in order, and never wait behind files, so teammates get the mileage at once.
  const recordLane = pLimit(1);
  const fileLane = pLimit(FILES_AT_ONCE);

  const inLane = <Reply>(lane: LimitFunction, round: Round, request: () => Promise<Reply>) =>
    lane(async () => {
      if (round.isCalledOff) throw new ApiError();
      return request().catch(async (error: unknown) => {
        // While the server is up, one request that keeps failing must hold up no other.
        if (!isRefusal(error)) await api.health().catch(() => (round.isCalledOff = true));
        throw error;
      });
    });

  /** Puts a part that will never pass as it is on the retry list, and passes the failure on. */
  const noteRefusal =
    (id: string, fileId: string | null, round: Round) => async (error: unknown) => {
      if (!round.isCalledOff && (isRefusal(error) || error instanceof PlainFailure)) {
        await stores.unsent.update(id, ({ refusals }) => ({
          refusals: [...refusals, { fileId, reason: explain(error) }],
        }));
      }
      throw error;
    };

  async function sendRecord(record: InspectionRecord, round: Round) {
    const inspection = await inLane(recordLane, round, () => api.sendRecord(record));
    if (!stores.unsent.get(record.id)?.isRecordConfirmed) await fleet.count(inspection);
    await stores.unsent.update(record.id, () => ({
      isRecordConfirmed: true,
      orderedAt: inspection.orderedAt,
      confirmedFileIds: filesOnServer(inspection),
    }));
  }

  async function sendFile({ id }: InspectionRecord, { path, type, ...upload }: Part, round: Round) {
    if (!files.exists(path)) throw new PlainFailure(t("failure.fileMissing"));
    await inLane(fileLane, round, async () => {
      const sha256 = upload.sha256 ?? (await device.crypto.sha256(await files.read(path)));
      await api.sendFile(id, { ...upload, sha256 }, files.formPart(path, type));
    });
    await stores.unsent.update(id, ({ confirmedFileIds }) => ({
      confirmedFileIds: [...confirmedFileIds, upload.photoId],
    }));
  }

  async function sendFiles(record: InspectionRecord, round: Round) {
    const { confirmedFileIds = [], refusals = [] } = stores.unsent.get(record.id) ?? {};
    const settled = [...confirmedFileIds, ...refusals.map(({ fileId }) => fileId)];
    const sendings = partsOf(record)
      .filter(({ photoId }) => !settled.includes(photoId))
      .map(async (part) => {
        if (part.step === "report") await reports.make(record.id);
        await sendFile(record, part, round).catch(noteRefusal(record.id, part.photoId, round));
      });
    // A file that failed is still missing from the server's answer below.
    await Promise.allSettled(sendings);
  }

  return async function send(record: InspectionRecord, round: Round) {
    try {
      await sendRecord(record, round).catch(noteRefusal(record.id, null, round));
      await sendFiles(record, round);
      const inspection = await inLane(recordLane, round, () => api.sendRecord(record));
      if (inspection.status !== "uploaded") return;
      await history.remember([inspection]);
      await stores.unsent.remove(record.id);
    } catch (error) {
      if (problemCode(error) !== "inspection_deleted") throw error;
      await history.forget(record);
    }
  };
}
