export * from "./MileageConcern";
export * from "./MileageFigures";
export * from "./ReadingBadges";
