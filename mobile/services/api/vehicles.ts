import {
  earlierVehicleSchema,
  LIMITS,
  vehicleChangesSchema,
  vehicleId,
  vehicleSchema,
  type VehicleQuery,
  type VehicleRef,
} from "@onceover/core";
import { WITHOUT_DEVICE_TIME, type Send } from "./client";

/** `asOf` is a time on the phone's clock, unless `isServerTime`. */
export type HistoryQuery = VehicleQuery & { isServerTime?: boolean };

export const vehicleCalls = (send: Send) => ({
  vehicle: ({ locationId, mva }: VehicleRef) =>
    send(vehicleSchema, { url: `/vehicles/${vehicleId(locationId, mva)}` }),

  earlierVehicle: ({ locationId, mva }: VehicleRef, { isServerTime, ...params }: HistoryQuery) =>
    send(earlierVehicleSchema, {
      url: `/vehicles/${vehicleId(locationId, mva)}`,
      params,
      headers: isServerTime ? WITHOUT_DEVICE_TIME : {},
    }),
  vehicleChanges: (params: { locationId: string; since?: string; cursor?: string }) =>
    send(vehicleChangesSchema, {
      url: "/vehicles",
      params: { ...params, limit: LIMITS.largestPageSize },
    }),
});
