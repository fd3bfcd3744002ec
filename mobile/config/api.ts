import Constants from "expo-constants";
import { z } from "zod";

/** Set at build time; see app.config.ts. */
export const API_URL = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra).apiUrl;
