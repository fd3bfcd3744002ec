import { followsCheckOut, isAnotherRental } from "@onceover/core";
import type { Draft } from "@/stores/draft";
import type { DraftEdit } from "./editDraft";

/** The agreement of the check-out that this check-in follows, as far as the phone knows. */
export const checkOutAgreement = (draft: Draft): string | null =>
  followsCheckOut(draft) ? draft.previousInspection?.agreement || null : null;

/** What was entered, or else the agreement of a check-out that the server has confirmed. */
export function agreementOf(draft: Draft): string | null {
  const inherited = draft.previousMileageOffline ? null : checkOutAgreement(draft);
  return (draft.typedAgreement ?? inherited) || null;
}

/** How a fresh pin's New switch starts. With "ask", the inspector has to choose. */
export function newDamageDefault(draft: Draft): "on" | "off" | "ask" | "noSwitch" {
  if (draft.kind === "checkout") return draft.previousInspectionId ? "off" : "noSwitch";
  if (isAnotherRental({ ...draft, agreement: agreementOf(draft) })) return "off";
  if (draft.previousMileageOffline) return "ask";
  return followsCheckOut(draft) ? "on" : "off";
}

/** Marks known damage as repaired or not there, or undoes that. */
export const withCleared =
  (damageId: string, isCleared: boolean): DraftEdit =>
  ({ clearedDamageIds }) => {
    const others = clearedDamageIds.filter((id) => id !== damageId);
    return { clearedDamageIds: isCleared ? [...others, damageId] : others };
  };
