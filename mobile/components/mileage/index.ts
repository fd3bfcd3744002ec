export * from "./Caveat";
export * from "./MileageConcern";
export * from "./MileageFigures";
export * from "./MileageSummary";
export * from "./OdometerDigits";
export * from "./ReadingBadges";
export * from "./RentalNotes";
export * from "./useMileageConfirmation";
