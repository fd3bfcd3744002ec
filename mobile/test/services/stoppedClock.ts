import { promisify } from "node:util";
import { vi } from "vitest";

/** From here on, time passes only when the test advances it. */
export const stopClock = () => vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });

/** Waits in real time, also while the clock is stopped. */
export const sleep = promisify(setTimeout);
