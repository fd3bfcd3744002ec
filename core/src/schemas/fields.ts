import { z } from "zod";
import { FUEL_LEVELS } from "../fuel";
import { LIMITS } from "../limits";
import { compactCode, isMva } from "../mva";
import { tidyPasted } from "../typing";

export const idSchema = z.guid("Not a valid id").toLowerCase();

export const instantSchema = z.iso
  .datetime({ offset: true, error: "Give a date and time with its UTC offset", abort: true })
  .max(40, { error: "Give a time with fewer decimals", abort: true })
  .refine((instant) => Date.parse(instant) >= 0, "Give a time after 1970")
  .refine((instant) => instant < "3000", "Give a time before the year 3000");

export const dateSchema = z.iso.date("Give a date as YYYY-MM-DD");

/** A field that may be null or left out, and reads as null either way. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

// Control characters and halves of an emoji print as nothing, and PostgreSQL refuses some of them.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

/** Free text, kept as typed but for its outer spaces. */
export const textSchema = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => text.replace(UNPRINTABLE, "").trim())
    .max(maxLength, `Use at most ${maxLength} characters`);

/** One required line, with its stray spaces closed up. */
export const lineSchema = (missing: string, maxLength: number) =>
  z
    .string(missing)
    .overwrite((text) => text.normalize().replace(/\s+/g, " "))
    .pipe(textSchema(maxLength).min(1, missing));

export const emailSchema = z
  .string("Enter an e-mail address")
  .overwrite((text) => tidyPasted(text).toLowerCase())
  .max(254, "Use at most 254 characters")
  .pipe(z.email("Enter an e-mail address like you@company.com"));

const PHONE_NUMBER = /^[(+ ]*(?:\p{Nd}[\p{Pd} ()./]*){7,15}(?:,? ?(?:x|ext\.?) ?\d{1,6})?$/iu;

export const phoneSchema = z
  .string("Enter a phone number")
  .overwrite(tidyPasted)
  .max(40, "Use at most 40 characters")
  .regex(PHONE_NUMBER, "Enter a phone number with its area code");

export const mvaSchema = z
  .string("Enter the MVA")
  .overwrite(compactCode)
  .refine(isMva, "An MVA is 4 to 12 letters and digits");

export const kindSchema = z.enum(["checkout", "checkin"]);

export const fuelSchema = z.enum(FUEL_LEVELS, "Choose the fuel level");

export const agreementSchema = textSchema(LIMITS.agreementLength);

export const mileageSchema = z.int().min(0).max(LIMITS.mileage);

export const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, "Give a SHA-256 hash as 64 hexadecimal digits");
