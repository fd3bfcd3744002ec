export * from "./LastTime";
export * from "./RetakeButton";
export * from "./StandMap";
export * from "./StepStrip";
export * from "./useRetake";
export * from "./WalkControls";
