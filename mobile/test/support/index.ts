// Nothing here depends on a test runner, so the benchmarks use it too. They load this package as
// CommonJS, through which `export *` passes no names.
export { ANDROID_LIMITS, createDisk, NO_LIMITS } from "./disk";
export {
  finish,
  inspect,
  inspectAndUpload,
  latest,
  locationOf,
  pin,
  pressShutter,
  getCached,
  shoot,
  signInOn,
  start,
} from "./inspecting";
export { isFile, isRecord } from "./network";
export { createPhone, type Phone } from "./phone";
export { photograph, wordsOn } from "./pictures";
export { fleetMva, startWorld } from "./world";
