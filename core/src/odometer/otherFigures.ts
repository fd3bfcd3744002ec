import { DECIMALS, RANGE, RANGE_AFTER, SERVICE, TRIP, UNIT } from "./words";

const NUMBER_END = `(?:${DECIMALS}|(?![.,]?\\d| \\d{1,4}(?!\\d)))`;
const UNDER_1000 = `(?<!\\d[.,]?)\\d{1,3}${NUMBER_END}`;
const UNDER_10_000 = `(?:\\d[, ]?\\d{3}|\\d{1,3})${NUMBER_END}`;
const ANY_SIZE = "\\d+(?:[,. ]\\d{3}(?!\\d))?";
const MONTH = "\\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?";

/** What else a dashboard shows, known by its shape or its words. Earlier entries go first. */
const OTHER_FIGURES = Object.values({
  clock: "(?:2[0-3]|[01]?\\d) ?: ?[0-5]\\d(?::[0-5]\\d)?(?![.,]?\\d)(?: ?[ap]m\\b)?",
  date: "\\b(?:\\d{4}|\\d\\d?)([-/.])\\d\\d?\\1(?:\\d{4}|\\d\\d?)\\b",
  spelledDate: `${MONTH} (?:\\d\\d?,? )?20\\d\\d\\b`,
  revCounterScale: "[x×] ?1[0o]+|1[0o]{2,3} ?r(?:pm|/?min)",
  gear: "\\bp ?r ?n ?d(?: ?[1-4]){1,3}\\b|\\b[dms][1-9]\\b",
  trip: `${TRIP}[ :]*(?:${ANY_SIZE}${DECIMALS}|${UNDER_10_000})`,
  range: `${RANGE}[ :]*${UNDER_10_000}`,
  rangeNamedAfter: `${UNDER_1000} *(?:${UNIT} *)?${RANGE_AFTER}`,
  serviceDue: `(?:${SERVICE}(?: at)?|\\bin)[ :]+${ANY_SIZE}`,
  consumption: `(?:${UNDER_1000} ?l?)?/ ?100`,
  fuelGauge: "\\b\\d/\\d\\b",
  temperature: `${UNDER_1000}(?: ?[°º]|[cf]\\b)`,
  measurement: `${UNDER_1000} ?(?:%|mp[gh]|km ?/|kmh|mi/|psi|kpa|bar\\b|v\\b)`,
  engineSpeed: "\\b\\d{3,4} ?rpm",
  radio: `\\b[afx]m ?${UNDER_10_000}|\\b${UNDER_10_000} ?(?:[af]m|[km]hz)\\b`,
}).map((pattern) => new RegExp(pattern, "gi"));

/** The text with all those struck out, and every other character still in its place. */
export const withoutOtherFigures = (text: string): string =>
  OTHER_FIGURES.reduce(
    (rest, figure) => rest.replace(figure, (found) => "#".repeat(found.length)),
    text,
  );
