import { takenPhotos, type InspectionRecord } from "@onceover/core";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { t } from "@/locales";
import type { Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import { isDiskFull, UserFacingError } from "../errors";
import { singleFlight } from "../singleFlight";
import { frozenLogoPath, photoPaths, reportPath } from "../paths";
import type { ReportContent } from "./content";
import { reportHtml } from "./document";
import { dataUri } from "./html";

export const PRINT_TIMEOUT_MS = 45_000;

export type Reports = ReturnType<typeof createReports>;

/** A report is made once, on the inspector's phone; that same file is shared ever after. */
export function createReports({ device, stores, api }: Context) {
  const { files } = device;
  // Overlapping prints hang on Android.
  const serially = pLimit(1);

  async function gather({ record, letterhead }: Unsent): Promise<ReportContent> {
    const embed = async (type: string, base64: Promise<string>) => dataUri(type, await base64);
    const embedPhoto = async ({ id }: { id: string }) =>
      [id, await embed("image/jpeg", files.readBase64(photoPaths(record, id).small))] as const;
    const logoPath = frozenLogoPath(record);
    const [photos, logo, regular, bold] = await Promise.all([
      Promise.all(takenPhotos(record.photos).map(embedPhoto)),
      files.exists(logoPath) ? embed("image/png", files.readBase64(logoPath)) : null,
      embed("font/ttf", device.readFont("regular")),
      embed("font/ttf", device.readFont("bold")),
    ]);
    return {
      record,
      letterhead,
      logo,
      photos: Object.fromEntries(photos),
      fonts: { regular, bold },
    };
  }

  async function print(unsent: Unsent) {
    try {
      const printing = device.printToPdf(reportHtml(await gather(unsent)));
      await files.moveIn(
        await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS }),
        reportPath(unsent.record),
      );
    } catch (cause) {
      throw isDiskFull(cause) ? cause : new UserFacingError(t("failure.report"), { cause });
    }
  }

  /** Makes an unsent inspection's report, unless it has one. */
  const make = singleFlight(async (id: string) => {
    const unsent = stores.unsent.get(id);
    if (unsent && !files.exists(reportPath(unsent.record))) await serially(print, unsent);
  });

  async function download(record: InspectionRecord) {
    const { pdfPath } = await api.inspection(record.id);
    if (!pdfPath) throw new UserFacingError(t("detail.reportNotUploaded"));
    await files.write(reportPath(record), await api.downloadReport(record.id));
  }

  return {
    make,
    async share(record: InspectionRecord) {
      await make(record.id);
      if (!files.exists(reportPath(record))) await download(record);
      await device.sharePdf(reportPath(record));
    },
  };
}
