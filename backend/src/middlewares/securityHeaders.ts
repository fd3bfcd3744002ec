import helmet from "helmet";

/** All that JSON needs. The full set would outweigh most answers, on a phone's weak signal. */
export const basicHeaders = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.xPoweredBy(),
];

/** For pages and files, which a browser may display. */
export const documentHeaders = helmet();
