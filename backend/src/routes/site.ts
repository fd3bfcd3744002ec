import { Router } from "express";
import * as site from "../controllers/site";
import { documentHeaders } from "../middlewares/securityHeaders";

export const siteRoutes = () =>
  Router()
    .get("/health", site.health)
    .get("/health/media", site.mediaHealth)
    .get("/privacy", documentHeaders, site.privacy)
    .get("/terms", documentHeaders, site.terms);
