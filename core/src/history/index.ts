export * from "./knownDamage";
export * from "./order";
export * from "./vehicle";
export * from "./visit";
