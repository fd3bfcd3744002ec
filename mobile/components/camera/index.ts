export * from "./CameraFeed";
export * from "./Prompt";
export * from "./ShutterBar";
export * from "./FlashlightButton";
export * from "./Viewfinder";
