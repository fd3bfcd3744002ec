export { createMemoryMedia } from "./media";
export { createMemoryModels } from "./models";
