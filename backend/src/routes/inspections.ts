import { Router } from "express";
import * as files from "../controllers/files";
import * as inspections from "../controllers/inspections";
import * as vehicles from "../controllers/vehicles";
import type { Guards } from "../middlewares/guards";
import { documentHeaders } from "../middlewares/securityHeaders";

export const inspectionRoutes = ({ signedIn }: Guards) =>
  Router()
    .get("/inspections", signedIn, inspections.list)
    .post("/inspections", signedIn, inspections.receive)
    .get("/inspections/:id", signedIn, inspections.show)
    .delete("/inspections/:id", signedIn, inspections.remove)
    .put("/inspections/:id/mileage-void", signedIn, inspections.voidMileage)
    .delete("/inspections/:id/mileage-void", signedIn, inspections.restoreMileage)

    .post("/inspections/check", signedIn, files.check)
    .post("/inspections/:id/files", signedIn, files.receive)
    .get("/inspections/:id/files/:fileId", signedIn, documentHeaders, files.show)

    .get("/vehicles", signedIn, vehicles.listChanges)
    .get("/vehicles/:id", signedIn, vehicles.show);
