import type { Device } from "@/device/types";
import type { Stores } from "@/stores";
import type { Log } from "@/stores/log";
import type { Api } from "./api";

/** What every service is built on. */
export interface Context {
  device: Device;
  stores: Stores;
  api: Api;
  log: Log;
}
