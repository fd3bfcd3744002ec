import { afterFailure, NO_BACKOFF, type Backoff, type Failure } from "./backoff";
import type { Part } from "./parts";

const FAST_FILE_MS = 5000;

/**
 * waiting → sendingRecord → sendingFiles → waiting, until the server's answer to the record shows
 * that it lacks nothing. Any failure leads back to waiting.
 */
export type UploadState =
  | { stage: "waiting" }
  | { stage: "sendingRecord" }
  | { stage: "sendingFiles"; toSend: Part[]; underWay: Part[] }
  /** All that is left was turned down, so it waits for the user. */
  | { stage: "refused" };

export interface Upload {
  state: UploadState;
  backoff: Backoff;
  /** It goes last next time, so that it holds up none of the others. */
  failedFileId?: string;
}

export type Lane = "record" | "photo" | "report";

export interface Queue {
  /** By inspection id, from its first try in this run of the app. */
  uploads: Record<string, Upload>;
  /** A failure pauses its lane too, or each inspection of a backlog would meet the same fault. */
  lanes: Record<Lane, Backoff>;
  /** Whether the last file arrived quickly. */
  isLinkFast: boolean;
}

/** One request: a file of an inspection, or else its record. */
export interface Step {
  id: string;
  file: Part | null;
}

/** Where a failure lies. The link's is no inspection's own, and the phone's holds up no other. */
export type Fault = "link" | "server" | "phone";

export type Outcome =
  /** The server has the record, and lacks these. */
  | { type: "filesWanted"; files: Part[] }
  | { type: "fileArrived"; tookMs: number }
  | { type: "refused" }
  /** All of it has arrived, or a manager deleted it. */
  | { type: "finished" }
  | ({ type: "failed"; fault: Fault } & Failure);

const WAITING: UploadState = { stage: "waiting" };
const NEW_UPLOAD: Upload = { state: WAITING, backoff: NO_BACKOFF };

export const EMPTY_QUEUE: Queue = {
  uploads: {},
  lanes: { record: NO_BACKOFF, photo: NO_BACKOFF, report: NO_BACKOFF },
  isLinkFast: false,
};

export const uploadOf = ({ uploads }: Queue, id: string): Upload => uploads[id] ?? NEW_UPLOAD;

export function laneOf(file: Part | null): Lane {
  if (!file) return "record";
  return file.step === "report" ? "report" : "photo";
}

const withUpload = (queue: Queue, id: string, change: Partial<Upload>): Queue => ({
  ...queue,
  uploads: { ...queue.uploads, [id]: { ...uploadOf(queue, id), ...change } },
});

const sendingFiles = (toSend: Part[], underWay: Part[]): UploadState =>
  toSend.length + underWay.length > 0 ? { stage: "sendingFiles", toSend, underWay } : WAITING;

/** An inspection's files, apart from this step's. */
function otherFiles(queue: Queue, { id, file }: Step) {
  const { state } = uploadOf(queue, id);
  if (state.stage !== "sendingFiles") return { toSend: [], underWay: [] };
  const isOther = (each: Part) => each !== file;
  return { toSend: state.toSend.filter(isOther), underWay: state.underWay.filter(isOther) };
}

export function started(queue: Queue, step: Step): Queue {
  const { toSend, underWay } = otherFiles(queue, step);
  return withUpload(queue, step.id, {
    state: step.file ? sendingFiles(toSend, [...underWay, step.file]) : { stage: "sendingRecord" },
  });
}

export function ended(queue: Queue, step: Step, outcome: Outcome, now: number): Queue {
  const { id, file } = step;
  const { backoff, failedFileId } = uploadOf(queue, id);
  const { toSend, underWay } = otherFiles(queue, step);
  const lane = laneOf(file);
  const withLane = (laneBackoff: Backoff, isLinkFast = queue.isLinkFast): Queue => ({
    ...queue,
    lanes: { ...queue.lanes, [lane]: laneBackoff },
    isLinkFast,
  });

  switch (outcome.type) {
    case "filesWanted": {
      const lateness = ({ photoId }: Part) => Number(photoId === failedFileId);
      const files = [...outcome.files].sort((a, b) => lateness(a) - lateness(b));
      return withUpload(withLane(NO_BACKOFF), id, { state: sendingFiles(files, []) });
    }
    case "fileArrived":
      return withUpload(withLane(NO_BACKOFF, outcome.tookMs < FAST_FILE_MS), id, {
        state: sendingFiles(toSend, underWay),
        backoff: NO_BACKOFF,
      });
    case "refused":
      return withUpload(queue, id, {
        state: file ? sendingFiles(toSend, underWay) : { stage: "refused" },
      });
    case "finished": {
      const { [id]: finished, ...uploads } = queue.uploads;
      return { ...withLane(NO_BACKOFF), uploads };
    }
    case "failed": {
      const paused = withLane(afterFailure(queue.lanes[lane], outcome, now), false);
      return withUpload(outcome.fault === "phone" ? queue : paused, id, {
        state: sendingFiles([], underWay),
        backoff: outcome.fault === "link" ? backoff : afterFailure(backoff, outcome, now),
        failedFileId: file?.photoId ?? failedFileId,
      });
    }
  }
}

/** Ends every pause. The levels stay, so that another failure brings a longer one. */
export function withoutPauses({ uploads, lanes, isLinkFast }: Queue): Queue {
  const over = (backoff: Backoff) => ({ ...backoff, until: 0 });
  const resumed = Object.entries(uploads).map(
    ([id, upload]) => [id, { ...upload, backoff: over(upload.backoff) }] as const,
  );
  return {
    uploads: Object.fromEntries(resumed),
    lanes: { record: over(lanes.record), photo: over(lanes.photo), report: over(lanes.report) },
    isLinkFast,
  };
}

/** The user has dealt with what was refused. */
export const reopened = (queue: Queue, id: string): Queue =>
  uploadOf(queue, id).state.stage === "refused" ? withUpload(queue, id, NEW_UPLOAD) : queue;
