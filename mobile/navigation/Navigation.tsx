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
import { currentLocation } from "@/stores/session";
import { RootStack } from "./RootStack";
import { routesForDraft } from "@/hooks/useStack";
import { accessStateOf, type AccessState } from "./accessState";

/** If the app was killed in the middle of a walk-around, it opens there again. */
function interruptedStack({ drafts, preferences, session }: Stores) {
  const draft = drafts.get(preferences.getState().openDraftId ?? "");
  const isHere = draft?.locationId === currentLocation(session.getState())?.id;
  return draft && isHere && !isStale(draft)
    ? { routes: [{ name: "Home" }, ...routesForDraft(draft)] }
    : undefined;
}

function openDraftIn(state: NavigationState | undefined): string | null {
  const params: { draftId?: string } | undefined = state?.routes.at(-1)?.params;
  return params?.draftId ?? null;
}

export function Navigation({ token }: { token: string | null }) {
  const { session } = useServices().stores;
  const accessState = useStore(session, (state) => accessStateOf(state, token));
  // The saved locations come and go while the sign-in screens show, which must keep their text.
  const locationId = useStore(session, (state) => token && currentLocation(state)?.id);
  useSync();
  // No screen that was opened for one location stays open at another.
  return <Screens key={locationId} accessState={accessState} />;
}

function Screens({ accessState }: { accessState: AccessState }) {
  const { stores, log } = useServices();
  const [initialState, setInitialState] = useState(() => interruptedStack(stores));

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
