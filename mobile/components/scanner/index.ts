export * from "./BarcodeFinder";
export * from "./ScannedCar";
export * from "./StartButtons";
export * from "./TypeMva";
