import { Router } from "express";
import * as accounts from "../controllers/accounts";
import type { Guards } from "../middlewares/guards";

export const accountRoutes = ({ signedIn, signInLimit }: Guards) =>
  Router()
    .post("/auth/code", signInLimit, accounts.askForCode)
    .post("/auth/verify", signInLimit, accounts.signIn)
    .post("/auth/sign-out", signedIn, accounts.signOut)
    .post("/auth/revoke", signInLimit, accounts.revoke)

    .get("/me", signedIn, accounts.show)
    .patch("/me", signedIn, accounts.change)
    .delete("/me", signedIn, accounts.remove);
