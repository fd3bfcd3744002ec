export * from "./CameraFeed";
export * from "./Prompt";
export * from "./ShutterBar";
export * from "./TorchButton";
export * from "./Viewfinder";
