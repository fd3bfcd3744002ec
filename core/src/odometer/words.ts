// What dashboards print beside their numbers, as parts of regular expressions.

/** A display's "ODO" is often recognised with zeros. */
export const ODOMETER = "(?:[o0]d[o0](?:meter)?|total|mileage)";
export const TRIP = "trip(?: ?[ab]| ?[12](?=[ :]+\\d|$))?";
export const RANGE = "(?:(?:fuel |cruising |total )?range|dte|dist(?:ance|\\.)? to empty)";
export const RANGE_AFTER = "(?:(?:to|till?|until) ?e(?:mpty)?|range|remaining|left)\\b";
export const SERVICE = "(?:next )?(?:service|maintenance|oil change)(?: due)?";

/** The small "k" of "km" is often lost. A unit that goes on, as "km/h" does, is no distance. */
export const DISTANCE_UNIT = "(?:miles?|mi|kms?|m)(?![a-z]| ?/)";
