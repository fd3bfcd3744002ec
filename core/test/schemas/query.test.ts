import { expect, test } from "vitest";
import { inspectionQuerySchema } from "../../src";
import { problemsWith } from "../support/problems";

test("a page holds 50 by default, and 200 at most", () => {
  expect(inspectionQuerySchema.parse({}).limit).toBe(50);
  expect(inspectionQuerySchema.parse({ limit: "200" }).limit).toBe(200);
  expect(inspectionQuerySchema.safeParse({ limit: "201" }).success).toBe(false);
});

test.each([
  ["2026-03-08", "2026-03-08", []],
  ["2026-03-09", "2026-03-08", ["The range ends before it starts"]],
  ["2026-02-30", "2026-03-08", ["Give a date as YYYY-MM-DD"]],
])("the range from %s to %s has the problems %j", (from, to, problems) => {
  expect(problemsWith(inspectionQuerySchema, { from, to })).toEqual(problems);
});
