import { Platform } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import { diagnosticsText } from "@/services/diagnostics";

export function useShareDiagnostics() {
  const services = useServices();
  return () =>
    services.device.shareText(diagnosticsText(services, `${Platform.OS} ${Platform.Version}`));
}
