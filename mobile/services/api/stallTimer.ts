import type { AxiosProgressEvent } from "axios";

// What each of three files gets on the weakest signal.
const SLOWEST_BYTES_PER_MS = 1.5;

/**
 * Calls `onStall` once a request has been silent for `quietMs`, however long it runs. The system's
 * buffers swallow megabytes at once and then drain unseen, so until its answer begins, an upload
 * may also be silent for as long as all its bytes take on the slowest link.
 */
export function startStallTimer(quietMs: number, uploadBytes: number, onStall: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let heardAt = 0;

  function restart(bufferedBytes: number) {
    heardAt = Date.now();
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(onStall, quietMs + bufferedBytes / SLOWEST_BYTES_PER_MS);
  }
  restart(uploadBytes);

  return {
    listeners: {
      onUploadProgress: ({ loaded, total = loaded }: AxiosProgressEvent) =>
        restart(Math.max(total, uploadBytes)),
      onDownloadProgress: () => restart(0),
    },
    /** For when there is reason to doubt the connection: it makes no allowance for buffers. */
    checkNow: () => void (Date.now() - heardAt >= quietMs && onStall()),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
