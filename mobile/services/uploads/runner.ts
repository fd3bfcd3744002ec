import { createStore } from "zustand/vanilla";
import type { Stores } from "@/stores";
import { lanesInUse, nextStep } from "./nextStep";
import { EMPTY_QUEUE, ended, started, withoutPauses, type Outcome, type Step } from "./state";

// Whoever waits for the queue waits through a pause this short.
const SHORT_PAUSE_MS = 1500;

/** Takes each step that `nextStep` names, at its time. */
export function createRunner(stores: Stores, send: (step: Step) => Promise<Outcome>) {
  const queue = createStore(() => EMPTY_QUEUE);
  const waitingCallers: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAutomatic = false;

  const sendableIds = () =>
    stores.unsent
      .all()
      .filter(({ record }) => stores.hasAccessTo(record.locationId))
      .map(({ record, orderedAt }) => ({ id: record.id, at: Date.parse(orderedAt) }))
      .sort((a, b) => a.at - b.at)
      .map(({ id }) => id);

  async function take(step: Step) {
    queue.setState((state) => started(state, step));
    const outcome = await send(step);
    queue.setState((state) => ended(state, step, outcome, Date.now()));
    advance();
  }

  function advance(): void {
    clearTimeout(timer);
    const step = nextStep(queue.getState(), sendableIds(), Date.now());
    if (step?.waitMs === 0) {
      void take(step);
      return advance();
    }
    const isSoon = step && step.waitMs <= SHORT_PAUSE_MS;
    if (step && (isSoon || isAutomatic)) timer = setTimeout(advance, step.waitMs);
    const isBusy = Object.values(queue.getState().uploads).flatMap(lanesInUse).length > 0;
    if (!isSoon && !isBusy) for (const resolve of waitingCallers.splice(0)) resolve();
  }

  // Any answer after a silence shows that the signal is back, whether or not the system says so.
  stores.runtime.subscribe((now, before) => {
    if (now.token === before.token && (before.isOnline || !now.isOnline)) return;
    queue.setState(withoutPauses);
    if (isAutomatic) advance();
  });

  return {
    queue,

    /** Sends what no pause holds back. It ends when all that is left must wait. */
    sendDue: () =>
      new Promise<void>((resolve) => {
        waitingCallers.push(resolve);
        advance();
      }),

    /** Goes on by itself after each pause, until the returned function is called. */
    keepSending() {
      isAutomatic = true;
      advance();
      return () => {
        isAutomatic = false;
        advance();
      };
    },
  };
}
