export { NO_MILEAGE, pickMileage } from "./pickMileage";
export { readOdometer } from "./readOdometer";
export type * from "./types";
