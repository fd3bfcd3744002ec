import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { Routes } from "@/constants/routes";
import { nextOpenStep } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";

export const useStack = () => useNavigation<StackNavigationProp<Routes>>();

type Route = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** Replaces every screen above Home, so that going back never leads into finished business. */
export function useResetAboveHome() {
  const stack = useStack();
  return (routes: Route[]) =>
    stack.reset({ routes: [{ name: "Home", key: stack.getState().routes[0]?.key }, ...routes] });
}

/** The screens that would be open had the inspector never left this draft. */
export function routesForDraft(draft: Draft): Route[] {
  const params = { draftId: draft.id };
  if (nextOpenStep(draft)) return [{ name: "Capture", params }];
  const readings: Route = { name: "Readings", params };
  return draft.fuel ? [readings, { name: "Review", params }] : [readings];
}
