import type { SessionState } from "@/stores/session";

/** Which part of the app a user's state opens. */
export type AccessState = "signedOut" | "operator" | "nameless" | "newcomer" | "member";

export function accessStateOf(
  { user, locations }: SessionState,
  token: string | null,
): AccessState {
  if (!user || !token) return "signedOut";
  if (user.role === "operator") return "operator";
  if (user.displayName === "") return "nameless";
  return locations.length === 0 ? "newcomer" : "member";
}
