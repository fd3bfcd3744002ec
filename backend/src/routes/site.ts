import { Router } from "express";
import * as site from "../controllers/site";

export const siteRoutes = () =>
  Router().get("/health", site.health).get("/privacy", site.privacy).get("/terms", site.terms);
