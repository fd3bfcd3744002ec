/** Wraps `work` so that calls for the same key share one run while it lasts. */
export function singleFlight<Result, Key = void>(work: (key: Key) => Promise<Result>) {
  const running = new Map<Key, Promise<Result>>();
  return (key: Key): Promise<Result> => {
    const run = running.get(key) ?? work(key).finally(() => running.delete(key));
    running.set(key, run);
    return run;
  };
}
