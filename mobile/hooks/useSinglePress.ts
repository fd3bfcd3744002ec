import { startTransition, useRef, useState } from "react";

/** Ignores further presses while the first one's work goes on. */
export function useSinglePress(work: () => unknown) {
  // A second tap can arrive before React has drawn the disabled button.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function press() {
    if (isLocked.current) return;
    const result = work();
    if (!(result instanceof Promise)) return;
    isLocked.current = true;
    // The work gets under way first, and the button is drawn while it waits.
    startTransition(() => setIsRunning(true));
    await result.finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return { press, isRunning };
}
