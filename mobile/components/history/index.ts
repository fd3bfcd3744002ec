export * from "./DayHeading";
export * from "./DeleteInspection";
export * from "./InspectionCard";
export * from "./PhotoBrowser";
export * from "./RangeFilter";
export * from "./SearchReading";
export * from "./StaleListNotice";
export * from "./TimelineEntry";
