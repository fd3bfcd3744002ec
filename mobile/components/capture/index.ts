export * from "./LastTime";
export * from "./RetakeButton";
export * from "./PositionMap";
export * from "./StepStrip";
export * from "./useRetake";
export * from "./CaptureControls";
export * from "./QualityHint";
