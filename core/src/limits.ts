const MEGABYTE = 1024 * 1024;

/** The app stops where the server does, so it never finishes a record that would be refused. */
export const LIMITS = {
  jsonBytes: MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  pdfBytes: 25 * MEGABYTE,
  extraPhotos: 10,
  pins: 50,
  /** How much of a car's known damage one record lists. */
  existingDamage: 100,
  agreementLength: 40,
  noteLength: 500,
  nameLength: 120,
  addressLength: 300,
  searchLength: 100,
  mileage: 9_999_999,
  seats: 4,
  defaultPageSize: 50,
  largestPageSize: 200,
} as const;
