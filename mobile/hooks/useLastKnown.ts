import { useState } from "react";

/** Keeps a screen whole while it slides away, after the thing that it shows has gone. */
export function useLastKnown<Value>(value: Value | null | undefined): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error("This screen was opened without the thing that it shows");
  return known;
}
