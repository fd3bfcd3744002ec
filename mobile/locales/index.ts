import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the report's templates each escape what they show.
  interpolation: { escapeValue: false },
});

export const t = i18next.getFixedT(null, "translation");

/** A message from the shared schemas or the server, which is its own key. */
export const translateMessage = (message: string): string =>
  t(message, { defaultValue: message, keySeparator: false, nsSeparator: false });

/** Whether this phone's region reads 3/8 as the 3rd of August. */
export const WRITES_DAY_FIRST = new Date(2000, 0, 31).toLocaleDateString().startsWith("31");
