// What the dev page and the dev server agree on.

export const API_PATH = "/api";
export const AIRPLANE_COOKIE = "airplane=on";

export const FAULTS = {
  none: "Works",
  delay: "Answers after 3 seconds",
  fail: "Fails with 503",
  conflict: "Answers writes with 409",
};

export type Fault = keyof typeof FAULTS;

export interface DevState {
  /** The latest sign-in code of each address. */
  codes: Record<string, string>;
  fault: Fault;
}
