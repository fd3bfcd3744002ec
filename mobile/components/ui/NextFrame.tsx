import { useEffect, useState, type ReactNode } from "react";

export const nextFrame = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => resolve()));

/**
 * Its changes are drawn a frame after the rest of the screen's, which need not wait for them. Not
 * for a button that acts on what the rest shows: for that frame it would act on the old state.
 */
export function NextFrame({ children }: { children: ReactNode }) {
  // A deferred value would do its render before the frame, and so hold that up just the same.
  const [shown, setShown] = useState(children);
  useEffect(() => void nextFrame().then(() => setShown(children)), [children]);
  return shown;
}
