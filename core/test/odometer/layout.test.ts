import { describe, expect, test } from "vitest";
import { DIALS } from "../support/clusters";
import { lineAt, pick } from "../support/recognized";

describe("the frame", () => {
  test("is around the digits, not their label or unit", () => {
    const { frame } = pick([lineAt(100, 50, "ODO 48 213 mi")]);
    expect(frame).toEqual({ left: 140, top: 50, width: 60, height: 20 });
  });

  test("leaves out a caption above them", () => {
    const digits = lineAt(100, 75, "48213");
    expect(pick([lineAt(100, 50, "ODO"), digits]).frame).toEqual(digits.frame);
  });

  test("is the line's when it has no words", () => {
    const line = { ...lineAt(100, 50, "48213 mi"), elements: [] };
    expect(pick([line]).frame).toEqual(line.frame);
  });

  test("is null when none was recognized", () => {
    expect(pick(["48213"])).toMatchObject({ value: 48213, frame: null });
  });
});

describe("lines side by side", () => {
  test("are one number when they touch, in whatever order they come", () => {
    const pieces = [lineAt(140, 50, "13"), lineAt(100, 50, "4"), lineAt(115, 50, "82")];
    expect(pick(pieces)).toMatchObject({ value: 48213, frame: { left: 100, width: 60 } });
  });

  test.each([
    ["far apart", lineAt(60, 50, "4")],
    ["on different levels", lineAt(100, 30, "4")],
  ])("stay two when %s", (_place, neighbor) => {
    expect(pick([neighbor, lineAt(115, 50, "8213")]).value).toBe(8213);
  });
});

describe("a caption", () => {
  const distances = [lineAt(100, 75, "312 mi"), lineAt(400, 75, "45 mi")];

  test.each([
    [lineAt(100, 50, "Range"), 45],
    [lineAt(400, 50, "Range"), 312],
    [lineAt(100, 100, "to empty"), 45],
    [lineAt(400, 100, "ODO"), 45],
    [lineAt(400, 300, "ODO"), null],
  ])("$0.text at $0.frame.left, $0.frame.top names only the number near it", (caption, mileage) => {
    expect(pick([...distances, caption]).value).toBe(mileage);
  });

  test("does not name a mark of the dial", () => {
    const lines = [lineAt(100, 50, "TOTAL"), lineAt(100, 75, "160180"), lineAt(100, 300, "48213")];
    expect(pick([...DIALS, ...lines]).value).toBe(48213);
  });

  test.each(["48213", "48 213 mi", "482 13"])("on the TRIP button does not hide %s", (digits) => {
    expect(pick([lineAt(100, 50, "TRIP"), lineAt(100, 75, digits)]).value).toBe(48213);
  });
});
