import { OPTIONAL_RECORD_FIELDS, orderHistory, summarizeVehicle, unseenVehicle } from "../../src";

export const HOUR = 3_600_000;
export const CAR = { locationId: "airport", mva: "A12345" };

export const at = (hour: number) => new Date(Date.UTC(2026, 2, 8) + hour * HOUR).toISOString();

/** A record made at this hour by its phone's clock, which the server received at hour 100. */
export const visit = (hour, mileage, previous?, more = {}) => ({
  ...OPTIONAL_RECORD_FIELDS,
  id: `${mileage} at ${hour}`,
  kind: "checkin",
  fuel: "F",
  mileage,
  completedAt: at(hour),
  previousMileage: previous?.mileage ?? null,
  previousMileageAt: previous?.completedAt ?? null,
  photos: [],
  damages: [],
  receivedAt: new Date(at(100)),
  clockCorrectionMs: 0,
  ...more,
});

export const vehicleAfter = (visits) =>
  summarizeVehicle(
    unseenVehicle(CAR),
    orderHistory(visits).filter(({ deletedAt }) => !deletedAt),
  );
