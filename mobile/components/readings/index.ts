export * from "./ConditionCard";
export * from "./FuelGauge";
export * from "./MileageCard";
export * from "./OdometerPhoto";
export * from "./useMileageEntry";
export * from "./ContinueButton";
