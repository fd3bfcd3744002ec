import { remainingMs, type Backoff } from "./backoff";
import type { Part } from "./parts";
import { laneOf, uploadOf, type Lane, type Queue, type Step, type Upload } from "./state";

// iOS opens four connections to a host, so three files leave one for records and the screen.
const AT_ONCE: Record<Lane, number> = { record: 1, photo: 2, report: 1 };

export function lanesInUse({ state }: Upload): Lane[] {
  if (state.stage === "sendingFiles") return state.underWay.map(laneOf);
  return state.stage === "sendingRecord" ? ["record"] : [];
}

/** A file, null for the record, or nothing. The report, which costs the most, goes alone. */
function nextOf({ state }: Upload): Part | null | undefined {
  if (state.stage === "waiting") return null;
  if (state.stage !== "sendingFiles") return undefined;
  const [file] = state.toSend;
  return file?.step === "report" && state.underWay.length > 0 ? undefined : file;
}

/** The pause that holds an inspection back, its own or its lane's. */
export function pauseOf(queue: Queue, id: string, now: number): Backoff | undefined {
  const upload = uploadOf(queue, id);
  const file = nextOf(upload);
  if (file === undefined) return undefined;
  return [upload.backoff, queue.lanes[laneOf(file)]]
    .filter((backoff) => remainingMs(backoff, now) > 0)
    .sort((a, b) => b.until - a.until)[0];
}

/**
 * What to send next and how long to wait for it, or nothing until a request ends. `ids` are the
 * inspections that may be sent, oldest first; those that have been failing give way to the rest.
 */
export function nextStep(
  queue: Queue,
  ids: string[],
  now: number,
): (Step & { waitMs: number }) | undefined {
  const inUse = Object.values(queue.uploads).flatMap(lanesInUse);
  // Side by side on a slow or failing link, files would be no quicker and lose more to a cut.
  const hasRoom = (lane: Lane) =>
    lane === "record" || queue.isLinkFast
      ? inUse.filter((each) => each === lane).length < AT_ONCE[lane]
      : inUse.length === 0;
  const levelOf = ({ id }: Step) => uploadOf(queue, id).backoff.level;

  return ids
    .flatMap((id) => {
      const file = nextOf(uploadOf(queue, id));
      if (file === undefined || !hasRoom(laneOf(file))) return [];
      return { id, file, waitMs: (pauseOf(queue, id, now)?.until ?? now) - now };
    })
    .sort((a, b) => a.waitMs - b.waitMs || levelOf(a) - levelOf(b))[0];
}
