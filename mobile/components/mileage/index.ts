export * from "./MileageConcern";
export * from "./MileageFigures";
export * from "./ReadingBadges";
export * from "./useMileageConfirmation";
