import Constants from "expo-constants";
import { z } from "zod";

/** Set at build time; see app.config.ts. */
export const API_URL = z
  .string("This app was built without API_URL; see docs/phone-build.md")
  .parse(Constants.expoConfig?.extra?.apiUrl);
