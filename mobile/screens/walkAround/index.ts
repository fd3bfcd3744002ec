export * from "./CaptureScreen";
export * from "./DamageMarkerScreen";
export * from "./ExtrasScreen";
export * from "./FinishedScreen";
export * from "./ReadingsScreen";
export * from "./ReviewScreen";
export * from "./ScannerScreen";
export * from "./SinglePhotoScreen";
