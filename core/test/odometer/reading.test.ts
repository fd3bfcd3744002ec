import { describe, expect, test } from "vitest";
import { pickMileage } from "../../src";
import { CLUSTERS, DIALS } from "../support/clusters";
import { pick } from "../support/recognized";

describe("reading a number", () => {
  test.each([
    ...["48213", "48,213", "48 213 km", "048213", "48213.6", "48,213.6 mi", "48.213km"],
    ...["482 13", "4 8213", "4 8 2 1 3 mi", "48, 213", "48 ,213", "48213 .6"],
    ...["ODO48213mi", "0D0 48213", "00048213"],
  ])("%s is 48213", (line) => {
    expect(pick([line])).toMatchObject({ value: 48213, alternatives: [] });
  });

  test.each([
    ["512", 512],
    ["42", 42],
    ["000000", 0],
    ["82 13 mi", 8213],
    ["14820 1km", 148201],
    ["3 48213", 48213],
    ["312 8213", 8213],
    ["80100 mi", 80100],
    ["9,999,999", 9999999],
  ])("%s is %i", (line, mileage) => {
    expect(pick([line]).value).toBe(mileage);
  });

  test.each(["miles", "mlles", "mles"])("%s is a unit", (unit) => {
    expect(pick([...DIALS, "91234", `6416${unit}`]).value).toBe(6416);
    expect(pick([`312 ${unit} to empty`]).value).toBeNull();
  });

  test("a photo with no text gives nothing", () => {
    expect(pickMileage({ blocks: [] })).toEqual({ value: null, frame: null, alternatives: [] });
  });
});

describe("what is not the odometer", () => {
  test.each([
    ...["12345678", "80100", "80 100 120", "1120140", "1 2 3 4 5 6", "x1000", "2500 rpm"],
    ...["12:45", "03/08/2026", "2026-03-08", "Mar 8, 2026", "104°F", "100%"],
    ...["Trip A 1204.6", "TRIP 1204", "Trip 2 1,204 mi", "Trip B 12345.6 mi"],
    ...["Range 312 mi", "312 miles to empty", "Service in 10,000 mi", "Next service at 50000 mi"],
    ...["115 km/h", "105 MPH", "31.4 MPG", "7.9 L/100km", "245 kPa", "FM 101.5", "1010 AM"],
  ])("%s gives nothing, and does not hide a short mileage", (line) => {
    expect(pick([line]).value).toBeNull();
    expect(pick([line, "512"]).value).toBe(512);
  });

  test("a dial's numbers alone give nothing", () => {
    expect(pick(DIALS)).toMatchObject({ value: null, alternatives: [] });
  });
});

describe.each(CLUSTERS)("$name at $mileage", ({ lines, mileage }) => {
  test("close up", () => {
    expect(pick(lines).value).toBe(mileage);
  });

  test("between the dials", () => {
    expect(pick([...DIALS, ...lines]).value).toBe(mileage);
  });

  test.each([0, 287, 2500, 20_000])("up to %i miles after its last inspection", (driven) => {
    expect(pick([...DIALS, ...lines], Math.max(0, mileage - driven)).value).toBe(mileage);
  });
});
