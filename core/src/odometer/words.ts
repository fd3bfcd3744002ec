// What dashboards print beside their numbers, as parts of regular expressions.

/** A display's "ODO" is often recognized with zeros. */
export const ODOMETER = "(?:[o0]d[o0](?:meter)?|total|mileage)";
export const TRIP = "trip(?: ?[ab]| ?[12](?=[ :]+\\d|$))?";
export const RANGE = "(?:(?:fuel |cruising |total )?range|dte|(?:dist\\.?|distance) to empty)";
export const RANGE_AFTER = "(?:(?:to|till?|until) ?e(?:mpty)?|range|remaining)\\b";
export const SERVICE = "(?:next )?(?:service|maintenance|oil change)(?: due)?";

/** The small "i" of "miles" is often misread. A unit that goes on, as "km/h" does, is no distance. */
export const UNIT = "(?:m[il]?les|mile|mi|kms?)(?![a-z]| ?/)";

export const DECIMALS = "(?: ?[.,] ?\\d\\d?(?!\\d))";

const LABEL_AT_END = new RegExp(`${ODOMETER}[ :.]*(?:${UNIT} )?$`, "i");
const DECIMALS_AT_START = new RegExp(`^${DECIMALS}`);
const UNIT_AT_START = new RegExp(`^${DECIMALS}?[ .]*${UNIT}`, "i");

export const endsWithLabel = (text: string): boolean => LABEL_AT_END.test(text);

export const startsWithDecimals = (text: string): boolean => DECIMALS_AT_START.test(text);

export const startsWithUnit = (text: string): boolean => UNIT_AT_START.test(text);

/** Units are printed small, and often only their "m" is recognized. */
export const startsWithTraceOfUnit = (text: string): boolean =>
  startsWithUnit(text) || /^ ?m\b/i.test(text);
