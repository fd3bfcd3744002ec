export * from "./HistoryScreen";
export * from "./HomeScreen";
export * from "./InspectionDetailScreen";
export * from "./UploadsScreen";
export * from "./VehicleHistoryScreen";
