import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { mvaFromScan, mvaFromTyping, mvaSpellingKey } from "../src";

const anyMva = fc.stringMatching(/^[A-Z0-9]{4,12}$/);

describe("a scan", () => {
  test.each(["A12345", " a12345\r\n", "*A12345*", "]C1A12345", "* A12345 *"])(
    "%j is A12345",
    (scanned) => {
      expect(mvaFromScan(scanned)).toBe("A12345");
    },
  );

  test("keeps its leading zeros", () => {
    expect(mvaFromScan("051234562")).toBe("051234562");
  });

  test.each([
    ["a VIN", "1HGCM82633A004352"],
    ["three characters", "A12"],
    ["thirteen characters", "A123456789012"],
    ["a part number", "A123-45"],
    ["nothing", ""],
  ])("of %s is not a vehicle barcode", (_kind, scanned) => {
    expect(mvaFromScan(scanned)).toBeNull();
  });
});

describe("a typed MVA", () => {
  test.each([" a123-45 ", "A 123 45", "a123–45", "A123−45", "Ａ１２３４５", "\u202aA12345\u202c"])(
    "%j is A12345",
    (typed) => {
      expect(mvaFromTyping(typed)).toBe("A12345");
    },
  );

  test.each(["a-1-2", "A123/45", "Ä12345"])("%j is refused", (typed) => {
    expect(mvaFromTyping(typed)).toBeNull();
  });

  test("is the MVA that scanning its label gives", () => {
    fc.assert(
      fc.property(anyMva, fc.constantFrom("", " ", "-"), (mva, separator) => {
        expect(mvaFromTyping([...mva.toLowerCase()].join(separator))).toBe(mva);
        expect(mvaFromScan(`*${mva}*`)).toBe(mva);
      }),
    );
  });
});

describe("other spellings", () => {
  test.each([
    ["51234562", "051234562"],
    ["00165627", "165627"],
    ["MVA 165627", "165627"],
    ["mva 0051234562", "51234562"],
    ["b2o98i", "B20981"],
  ])("%s may be %s", (typed, known) => {
    expect(mvaSpellingKey(mvaFromTyping(typed))).toBe(mvaSpellingKey(known));
  });

  test("keep every zero but those in front", () => {
    expect(mvaSpellingKey("B020981")).not.toBe(mvaSpellingKey("B20981"));
  });
});
