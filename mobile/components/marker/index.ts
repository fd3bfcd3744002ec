export * from "./MarkablePhoto";
export * from "./PinEditor";
export * from "./TypePicker";
