export { NO_MILEAGE, pickMileage } from "./pickMileage";
export type * from "./types";
