import { createMemoryMedia, createMemoryModels } from "./memory";
import { start } from "./start";

await start({ models: createMemoryModels(), media: createMemoryMedia() });
