import { describe, expect, test } from "vitest";
import { DIALS } from "../support/clusters";
import { pick } from "../support/recognized";

describe("on a first inspection", () => {
  test("the longest run wins, and the next three are offered", () => {
    expect(pick(["512", "48213", "8213", "731", "645"])).toMatchObject({
      value: 48213,
      alternatives: [8213, 512, 731],
    });
  });

  test.each([
    ["tenths mark a trip meter", ["1234.5", "8213"], 8213],
    ["a label outweighs length", ["91234", "ODO 8213"], 8213],
    ["a unit outweighs length", ["91234", "8213 mi"], 8213],
    ["but not on a number as short as a range", ["312 mi", "8213"], 8213],
    ["what is left of a unit settles a tie", ["91234", "48213m"], 48213],
    ["on a long number it is as good as a unit", ["3595km", "14740m"], 14740],
    ["zeros in front are as good as a label", [...DIALS, "964", "000820"], 820],
    ["a trip meter without its point is the lower", ["12046", "48213"], 48213],
  ])("%s", (_reason, lines, mileage) => {
    expect(pick(lines).value).toBe(mileage);
  });

  test.each([
    ["a trip meter alone", ["1234.5"], [1234]],
    ["two short distances", ["45 mi", "312 mi"], [45, 312]],
    ["two long distances", ["48213 mi", "50000 mi"], [48213, 50000]],
    ["what may be the range of a whole cluster", [...DIALS, "312 mi"], [312]],
    ["a number that may have lost a digit", [...DIALS, "4821"], [4821]],
    ["a number that may have gained one", [...DIALS, "482136"], [482136]],
  ])("%s is offered, but not filled in", (_doubt, lines, alternatives) => {
    expect(pick(lines)).toEqual({ value: null, frame: null, alternatives });
  });
});

describe("a previous reading", () => {
  test.each([
    ["picks the run that fits over a longer one", ["191234", "48500"], 48213, 48500],
    ["rules out a range below it", ["312 mi", "650 mi"], 600, 650],
    ["confirms a short mileage", [...DIALS, "4821"], 4700, 4821],
    ["joins a digit that stood apart", ["1 48500"], 148213, 148500],
  ])("%s", (_help, lines, previous, mileage) => {
    expect(pick(lines, previous).value).toBe(mileage);
  });

  test.each([
    ["146155", 14500],
    ["146155", 46000],
    ["14615 5km", 14500],
  ])("never shortens %s to fit %i", (line, previous) => {
    expect(pick([line], previous)).toMatchObject({ value: 146155, alternatives: [] });
  });

  test("leaves a number with fewer digits as the first chip", () => {
    expect(pick(["312", "48500"], 482133)).toMatchObject({
      value: null,
      alternatives: [48500, 312],
    });
  });

  test.each([
    ["is one mile higher", ["48212"], 48213, 48212],
    ["is far lower", ["Trip B 9204.6", "61030 mi"], 9000, 61030],
    ["lost a digit", ["48500"], 4821, 48500],
    ["lost its last digit of six", ["148500 mi"], 14821, 148500],
    ["lost its first digit of six", ["ODO 148500"], 48213, 148500],
    ["was entered as zero", ["312 mi", "48500"], 0, 48500],
    ["fits a clock without its colon", ["1245", "12500 mi"], 1221, 12500],
  ])("does no harm when it %s", (_mistake, lines, previous, mileage) => {
    expect(pick(lines, previous).value).toBe(mileage);
  });

  test.each([
    ["a dial that happens to fit", DIALS, 79_000],
    ["a trip meter that happens to fit", ["1204.6 mi"], 1000],
    ["a service reminder that happens to fit", ["Service at 50,000 mi"], 48213],
    ["one of two numbers that fit", ["48500", "49321"], 48213],
    ["the range of a new car", ["312 mi", "650 mi"], 200],
    ["a number with a digit missing", ["4850 mi"], 48213],
  ])("never fills in %s", (_temptation, lines, previous) => {
    expect(pick(lines, previous).value).toBeNull();
  });
});
