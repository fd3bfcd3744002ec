import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Toasts } from "@/components/ui";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import type { Device } from "@/device/types";
import { createQueryClient } from "@/hooks/queries/client";
import { Launch } from "@/navigation/Launch";
import { Navigation } from "@/navigation/Navigation";
import { servicesFor } from "@/services";

export function App({ device }: { device: Device }) {
  const services = servicesFor(device);
  const token = useStore(services.stores.runtime, (runtime) => runtime.token);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <Launch>
              <Session key={token} token={token} />
            </Launch>
            <Toasts />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Each sign-in gets new screens and an empty cache, so nothing of the last user remains. */
function Session({ token }: { token: string | null }) {
  const [queries] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queries}>
      <Navigation token={token} />
    </QueryClientProvider>
  );
}
