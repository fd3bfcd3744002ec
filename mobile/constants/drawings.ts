/** A car from above with its nose up, centered on the origin and 36 units long. */
export const CAR_FROM_ABOVE =
  "M-9-11q0-7 9-7t9 7v22q0 7-9 7t-9-7Z M-6.6-7.4q6.6-3.4 13.2 0L5-2.4q-5-1.6-10 0Z M-5 8.2q5 1.4 10 0l1 3.8q-6 2.6-12 0Z";

/** The arrow that circles the car in the logo, in a square from -50 to 50. */
export const LOGO_ARROW = "M11.3-27.8A30 30 0 1 1-6.2-29.4 M-13.4-34.4-5-29.6l-5.6 7.4";
