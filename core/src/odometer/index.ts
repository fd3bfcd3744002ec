export { pickMileage } from "./pickMileage";
export type * from "./types";
