import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from "@react-navigation/native";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { useScheme } from "@/contexts/ThemeContext";
import { useSync } from "@/hooks/useSync";
import { ErrorScreen } from "@/screens/ErrorScreen";
import { isStale } from "@/services/walkAround";
import type { Stores } from "@/stores";
import { RootStack } from "./RootStack";
import { routesForDraft } from "@/hooks/useStack";
import { accessStateOf } from "./accessState";

/** If the app was killed in the middle of a walk-around, it opens there again. */
function interruptedStack({ drafts, preferences, session }: Stores) {
  const draft = drafts.get(preferences.getState().openDraftId ?? "");
  const isOwn = session.getState().locations.some(({ id }) => id === draft?.locationId);
  return draft && isOwn && !isStale(draft)
    ? { routes: [{ name: "Home" }, ...routesForDraft(draft)] }
    : undefined;
}

function openDraftIn(state: NavigationState | undefined): string | null {
  const params: { draftId?: string } | undefined = state?.routes.at(-1)?.params;
  return params?.draftId ?? null;
}

export function Navigation({ token }: { token: string | null }) {
  const { stores, log } = useServices();
  const accessState = useStore(stores.session, (session) => accessStateOf(session, token));
  const [initialState, setInitialState] = useState(() => interruptedStack(stores));
  useSync();

  return (
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={log.failed("Showing a screen")}
      onReset={() => setInitialState(undefined)}
    >
      <NavigationContainer
        theme={useScheme() === "dark" ? DarkTheme : DefaultTheme}
        documentTitle={{ enabled: false }}
        initialState={initialState}
        // If this cannot be saved, the draft is still on Home.
        onStateChange={(state) =>
          void stores.preferences
            .update({ openDraftId: openDraftIn(state) })
            .catch(log.failed("Saving the open draft"))
        }
      >
        <RootStack accessState={accessState} />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
