import NetInfo from "@react-native-community/netinfo";
import type { Device } from "./types";

export function createNetworkWatch(apiUrl: string): Device["watchNetwork"] {
  // The default probe asks Google; ours asks the one server that matters.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
  return (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
