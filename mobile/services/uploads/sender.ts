import { t } from "@/locales";
import type { Account } from "../account";
import type { Context } from "../context";
import type { Fleet } from "../fleet";
import type { History } from "../history";
import type { Reports } from "../report";
import { createFailureHandler, UnusableFile, type Attempt } from "./failures";
import { filesOnServer, partsOf, type Part } from "./parts";
import { createProgress } from "./progress";
import type { Outcome, Step } from "./state";

export interface Collaborators {
  account: Account;
  fleet: Fleet;
  history: History;
  reports: Reports;
}

/** Makes one step's request, saves what came of it, and gives the outcome. It never rejects. */
export function createSender(
  context: Context,
  { account, fleet, history, reports }: Collaborators,
) {
  const { device, stores, api } = context;
  const progress = createProgress(context, fleet, history);
  const handleFailure = createFailureHandler(context, account, history);

  /** Sent again, a record changes nothing and tells what the server has of it. */
  async function sendRecord({ record }: Attempt): Promise<Outcome> {
    const inspection = await api.sendRecord(record);
    await progress.recordArrived(inspection);
    const { refusals = [], lostFileIds = [] } = stores.unsent.get(record.id) ?? {};
    const settled = [...filesOnServer(inspection), ...lostFileIds];
    const missing = partsOf(record).filter(({ photoId }) => !settled.includes(photoId));
    if (missing.length === 0) {
      await progress.allArrived(inspection);
      return { type: "finished" };
    }
    const files = missing.filter(
      ({ photoId }) => !refusals.some(({ fileId }) => fileId === photoId),
    );
    return files.length > 0 ? { type: "filesWanted", files } : { type: "refused" };
  }

  async function sendFile(attempt: Attempt, { path, type, ...upload }: Part): Promise<Outcome> {
    const { id } = attempt.record;
    await (upload.step === "report" ? reports.make(id) : reports.letPrintEnd());
    // Checked here, a damaged photo costs no data.
    const bytes = await device.files.read(path).catch((cause: unknown) => {
      throw new UnusableFile(t("failure.fileMissing"), { cause });
    });
    const sha256 = await device.crypto.sha256(bytes);
    if (upload.sha256 && upload.sha256 !== sha256) throw new UnusableFile(t("uploads.fileDamaged"));

    attempt.bytes = bytes.length;
    const startedAt = Date.now();
    await api.sendFile(id, { ...upload, sha256 }, device.files.formPart(path, type), attempt.bytes);
    await progress.fileArrived(id, upload.photoId);
    return { type: "fileArrived", tookMs: Date.now() - startedAt };
  }

  return async function send({ id, file }: Step): Promise<Outcome> {
    const record = stores.unsent.get(id)?.record;
    if (!record) return { type: "finished" };
    const attempt = { record, fileId: file?.photoId ?? null, bytes: 0 };
    const sending = file ? sendFile(attempt, file) : sendRecord(attempt);
    return sending.catch((error: unknown) => handleFailure(error, attempt));
  };
}
