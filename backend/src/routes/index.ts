import type { Guards } from "../middlewares/guards";
import { accountRoutes } from "./accounts";
import { inspectionRoutes } from "./inspections";
import { locationRoutes } from "./locations";
import { siteRoutes } from "./site";

export const createRouters = (guards: Guards) => [
  siteRoutes(),
  inspectionRoutes(guards),
  accountRoutes(guards),
  locationRoutes(guards),
];
