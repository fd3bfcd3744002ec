export * from "./PhotoMarker";
