const FIRST_PAUSE_MS = 250;
export const MAX_PAUSE_MS = 15 * 60_000;
// The pause passes ten minutes before 4 MB have been wasted, which spares the phone's data plan.
const LEVELS_PER_BYTE = 3 / 1e6;

/** A run of failures. Each level doubles the pause. */
export interface Backoff {
  level: number;
  until: number;
  /** The latest failure. */
  error?: unknown;
}

export interface Failure {
  error: unknown;
  wastedBytes: number;
  /** The pause that the server asked for. */
  retryAfterMs: number;
}

export const NO_BACKOFF: Backoff = { level: 0, until: 0 };

export function afterFailure(backoff: Backoff, failure: Failure, now: number): Backoff {
  const level = backoff.level + 1 + failure.wastedBytes * LEVELS_PER_BYTE;
  const pauseMs = Math.max(FIRST_PAUSE_MS * 2 ** (level - 1), failure.retryAfterMs);
  return { level, until: now + Math.min(pauseMs, MAX_PAUSE_MS), error: failure.error };
}

/** What is left of a pause. One that seems longer than any was set before the clock went back. */
export const remainingMs = ({ until }: Backoff, now: number) =>
  until > now && until - now <= MAX_PAUSE_MS ? until - now : 0;
