import type { InspectionRecord } from "@onceover/core";
import type { FontWeight } from "@/device/types";
import type { Letterhead } from "@/stores/letterhead";
import type { Html } from "./html";

/** All that a report is made from. Files are embedded, because iOS prints no local file. */
export interface ReportContent {
  record: InspectionRecord;
  letterhead: Letterhead;
  logo: Html | null;
  /** By photo id. */
  photos: Record<string, Html>;
  fonts: Record<FontWeight, Html>;
}
