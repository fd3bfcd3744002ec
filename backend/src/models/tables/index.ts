export * from "./accounts";
export * from "./inspections";
export * from "./locations";
export * from "./media";
export * from "./teams";
