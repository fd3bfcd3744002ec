import { describe, expect, test } from "vitest";
import {
  displayNameSchema,
  emailSchema,
  instantSchema,
  mvaSchema,
  phoneSchema,
  redemptionSchema,
  storeDetailsSchema,
  textSchema,
  verificationSchema,
} from "../../src";
import { problemsWith } from "../support/problems";

const signInCode = verificationSchema.shape.code;
const inviteCode = redemptionSchema.shape.code;
const note = textSchema(500);

describe("input as people type and paste it", () => {
  test.each([
    [" Dana@Example.COM ", "dana@example.com", emailSchema],
    ["\u202ao'neil+lot@example.com\u202c", "o'neil+lot@example.com", emailSchema],
    ["123 456", "123456", signInCode],
    ["012-345\n", "012345", signInCode],
    [" abcd-2345 ", "ABCD2345", inviteCode],
    [" a123-45 ", "A12345", mvaSchema],
    ["  Dana \n Reyes ", "Dana Reyes", displayNameSchema],
    ["Jose\u0301", "José", displayNameSchema],
    ["\u202d(415)\u00a0555-0134\u202c", "(415) 555-0134", phoneSchema],
    [" Deep\r\nscratch\u0000 ", "Deep\nscratch", note],
  ])("%j is read as %j", (typed, stored, schema) => {
    expect(schema.parse(typed)).toBe(stored);
  });

  test.each(["<b>O'Neil & Søn</b>", "李", "Dana 🚗"])("%s is kept as typed", (text) => {
    expect(displayNameSchema.parse(text)).toBe(text);
    expect(note.parse(text)).toBe(text);
  });

  test.each([
    "4155550134",
    "415.555.0134",
    "+1 (415) 555–0134",
    "+44 (0)20 7946 0958",
    "415-555-0134 ext. 12",
  ])("%s is a phone number", (phone) => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  });
});

describe("a refusal says what to do", () => {
  test.each([
    ["dana@example", "Enter an e-mail address like you@company.com", emailSchema],
    ["12345", "Enter the six digits", signInCode],
    ["ABCD234", "An invite code is 8 letters and digits", inviteCode],
    ["A12", "An MVA is 4 to 12 letters and digits", mvaSchema],
    ["   ", "Enter your name", displayNameSchema],
    ["0134", "Enter a phone number with its area code", phoneSchema],
    ["2026-03-08T14:30:02", "Give a date and time with its UTC offset", instantSchema],
  ])("%j: %s", (typed, message, schema) => {
    expect(problemsWith(schema, typed)).toEqual([message]);
  });

  test("a note may be 500 characters long, and no longer", () => {
    expect(problemsWith(note, "x".repeat(500))).toEqual([]);
    expect(problemsWith(note, "x".repeat(501))).toEqual(["Use at most 500 characters"]);
  });

  test("an empty store request names every missing field", () => {
    expect(problemsWith(storeDetailsSchema, {})).toEqual([
      "Enter the store name",
      "Enter the company name",
      "Enter the address",
      "Enter a phone number",
    ]);
  });
});
