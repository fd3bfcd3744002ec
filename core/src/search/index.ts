export type { SearchedDate } from "./dates";
export * from "./matchesFilter";
export * from "./parseSearch";
export type { TimeSpan } from "./times";
