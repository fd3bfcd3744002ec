export * from "./DamageDetails";
export * from "./DamageList";
export * from "./DamageListRow";
