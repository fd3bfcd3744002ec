import type { SessionState } from "@/stores/session";

/** Which part of the app a user's state opens. */
export type Standing = "signedOut" | "operator" | "nameless" | "newcomer" | "member";

export function standingOf({ user, locations }: SessionState, token: string | null): Standing {
  if (!user || !token) return "signedOut";
  if (user.role === "operator") return "operator";
  if (user.displayName === "") return "nameless";
  return locations.length === 0 ? "newcomer" : "member";
}
