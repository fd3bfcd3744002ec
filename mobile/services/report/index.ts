import { isWholePdf, type InspectionRecord } from "@onceover/core";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { t } from "@/locales";
import type { Unsent } from "@/stores/unsent";
import type { Context } from "../context";
import { isDiskFull, UserFacingError } from "../errors";
import { reportPath } from "../paths";
import { recordOnPhone } from "../referencePhotos";
import { singleFlight } from "../singleFlight";
import { composeReport } from "./compose";
import type { ReportFacts } from "./content";
import { frozenLogo } from "./frozenLetterhead";
import { photoReaders } from "./photoFiles";

export const PRINT_TIMEOUT_MS = 45_000;
const USUAL_PRINT_MS = 2000;

export type Reports = ReturnType<typeof createReports>;

/** A report is made once, on the inspector's phone; that same file is shared ever after. */
export function createReports(context: Context) {
  const { device, stores, api, log } = context;
  const { files } = device;
  // Overlapping prints hang on Android.
  const serially = pLimit(1);

  const hasReport = async (record: InspectionRecord) =>
    files.exists(reportPath(record)) && isWholePdf(await files.read(reportPath(record)));

  async function factsOf({ record, letterhead }: Unsent): Promise<ReportFacts> {
    const cited = (id: string | null) => (id ? recordOnPhone(context, id) : undefined);
    const [previousInspection, previousReading, logo] = await Promise.all([
      cited(record.previousInspectionId),
      cited(record.previousReadingId),
      frozenLogo(context, record, letterhead),
    ]);
    return { record, previousInspection, previousReading, letterhead, logo };
  }

  async function print(unsent: Unsent) {
    const { record } = unsent;
    const tools = {
      ...photoReaders(context, record.locationId),
      drawing: device.images,
      onFailure: log.failed("Adding a picture to a report"),
    };
    try {
      const printing = device.printToPdf(await composeReport(await factsOf(unsent), tools));
      const uri = await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
      await files.moveIn(uri, reportPath(record));
      if (!(await hasReport(record))) throw new Error("The printed PDF is cut short");
    } catch (cause) {
      throw isDiskFull(cause) ? cause : new UserFacingError(t("failure.report"), { cause });
    }
  }

  /** Makes an unsent inspection's report, unless it has a whole one. */
  const make = singleFlight(async (id: string) => {
    const unsent = stores.unsent.get(id);
    if (unsent && !(await hasReport(unsent.record))) await serially(print, unsent);
  });

  async function download(record: InspectionRecord) {
    const { pdfPath } = await api.inspection(record.id);
    if (!pdfPath) throw new UserFacingError(t("detail.reportNotUploaded"));
    const pdf = await api.downloadReport(record.id);
    if (!isWholePdf(pdf)) throw new UserFacingError(t("report.damagedOnServer"));
    await files.write(reportPath(record), pdf);
  }

  return {
    make,

    /** For work that nobody waits for. A print that hangs holds it up only for a moment. */
    letPrintEnd: () =>
      pTimeout(
        serially(() => {}),
        { milliseconds: USUAL_PRINT_MS, message: false },
      ),

    async share(record: InspectionRecord) {
      await make(record.id);
      if (!(await hasReport(record))) await download(record);
      await device.sharePdf(reportPath(record));
    },
  };
}
