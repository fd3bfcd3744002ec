import { Router } from "express";
import * as companies from "../controllers/companies";
import * as invites from "../controllers/invites";
import * as requests from "../controllers/locationRequests";
import * as locations from "../controllers/locations";
import * as members from "../controllers/members";
import type { Guards } from "../middlewares/guards";
import { documentHeaders } from "../middlewares/securityHeaders";

export const locationRoutes = ({ signedIn, inviteLimit, storeFormLimit }: Guards) =>
  Router()
    .get("/location-requests", signedIn, requests.list)
    .post("/location-requests", signedIn, storeFormLimit, requests.submit)
    .get("/location-requests/:id/logo", signedIn, documentHeaders, requests.showLogo)
    .post("/location-requests/:id/dismiss", signedIn, requests.dismiss)
    .post("/operator/requests/:id/approve", signedIn, requests.approve)
    .post("/operator/requests/:id/reject", signedIn, requests.reject)

    .get("/locations", signedIn, locations.list)
    .post("/locations", signedIn, locations.create)
    .patch("/locations/:id", signedIn, locations.change)

    .get("/locations/:id/members", signedIn, members.list)
    .delete("/locations/:id/members/:userId", signedIn, members.remove)
    .delete("/locations/:id/managers/:userId", signedIn, members.removeAsManager)

    .get("/locations/:id/invites", signedIn, invites.list)
    .post("/locations/:id/invites", signedIn, invites.create)
    .delete("/locations/:id/invites/:code", signedIn, invites.revoke)
    .post("/invites/redeem", signedIn, inviteLimit, invites.redeem)

    .patch("/companies/:id", signedIn, storeFormLimit, companies.change)
    .get("/companies/:id/logo", signedIn, documentHeaders, companies.showLogo);
