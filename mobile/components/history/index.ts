export * from "./DayHeading";
export * from "./DeleteInspection";
export * from "./InspectionCard";
export * from "./PhotoBrowser";
export * from "./RangeFilter";
export * from "./SearchInterpretation";
export * from "./StaleListNotice";
export * from "./TimelineEntry";
