import { t } from "@/locales";
import type { Context } from "./context";
import { UserFacingError } from "./errors";
import { CHOSEN_LOGO_FOLDER, logoPathOnPhone, LOGOS_FOLDER } from "./paths";
import { LOGO } from "./photos/sizes";

/** Downloads a logo, unless the phone has it. */
export async function fetchLogo({ device: { files }, api }: Context, apiPath: string) {
  const path = logoPathOnPhone(apiPath);
  if (!files.exists(path)) await files.write(path, await api.downloadLogo(apiPath));
}

export type Logos = ReturnType<typeof createLogos>;

export function createLogos(context: Context) {
  const { device, stores, log } = context;

  const { files } = device;
  const apiPaths = () =>
    stores.session.getState().locations.flatMap(({ company }) => company.logoPath ?? []);

  async function removeUnused() {
    const used = apiPaths().map(logoPathOnPhone);
    const stored = files.list(LOGOS_FOLDER).map(({ name }) => `${LOGOS_FOLDER}/${name}`);
    await Promise.all(stored.filter((path) => !used.includes(path)).map(files.remove));
  }

  return {
    removeUnused,

    /** Keeps each company's logo on the phone, for reports made with no signal. */
    async refresh() {
      for (const apiPath of apiPaths())
        await fetchLogo(context, apiPath).catch(log.failed("Fetching a logo"));
      await removeUnused();
    },

    /** Lets the user pick a logo, and gives the path of an upright PNG of it. */
    async choose(): Promise<string | null> {
      const uri = await device.picker.chooseImage();
      if (!uri) return null;
      const logo = await device.images.resize(uri, LOGO).catch((cause: unknown) => {
        throw new UserFacingError(t("failure.logoNotAnImage"), { cause });
      });
      // A new name each time, because image views cache by address.
      const path = `${CHOSEN_LOGO_FOLDER}/${device.crypto.randomId()}.png`;
      await files.remove(CHOSEN_LOGO_FOLDER);
      await files.moveIn(logo.uri, path);
      return path;
    },
  };
}
