import { describe, expect, test } from "vitest";
import { createScanReader } from "@/services/scanning";
import { inspect, inspectAndUpload, start } from "../support";
import { suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

const VIN = "1HGCM82633A004352";
const FOUND = { mva: "A12345" };

function verdicts(reads, { type = "code39", everyMs = 600 } = {}) {
  const readScan = createScanReader();
  return reads.map((data, index) => readScan({ type, data }, index * everyMs));
}

describe("reading a barcode", () => {
  test("counts after two equal reads in a row", () => {
    expect(verdicts(["A12345", "A12345"])).toEqual(["keepLooking", FOUND]);
  });

  test("starts again after a misread", () => {
    expect(verdicts(["A12345", "A12845", "A12345"])).toEqual(Array(3).fill("keepLooking"));
  });

  test("says once that two labels are in view, and takes the one that stays", () => {
    const both = Array(4).fill(["B20981", "A12345"]).flat();
    const told = verdicts([...both, "A12345"]).filter((result) => result !== "keepLooking");
    expect(told).toEqual(["severalInView", FOUND]);
  });

  test("does not join two reads that are far apart", () => {
    expect(verdicts(["A12345", "A12345"], { everyMs: 10_000 }).at(-1)).toBe("keepLooking");
  });

  test("drops what scanners add around the MVA", () => {
    expect(verdicts([" *a12345* ", "]C1A12345"]).at(-1)).toEqual(FOUND);
  });

  test("names a VIN once, and goes on to the MVA beside it", () => {
    const expected = ["notAVehicle", "keepLooking", "keepLooking", FOUND];
    expect(verdicts([VIN, "A12345", VIN, "A12345"])).toEqual(expected);
  });

  test.for([
    ["code128", FOUND],
    ["org.iso.Code39", FOUND],
    ["codabar", "keepLooking"],
    ["pdf417", "keepLooking"],
  ])("of the kind %s gives %o", ([type, result]) => {
    expect(verdicts(["A12345", "A12345"], { type }).at(-1)).toEqual(result);
  });
});

test("an MVA that is new here offers the known car that is written otherwise", async () => {
  const { store, phone } = await newStore();
  await inspectAndUpload(phone, { mva: "051234562" });
  await inspect(phone, { mva: "77001" });
  const offerFor = (mva) => phone.app.fleet.knownSpelling({ locationId: store.id, mva });

  expect(offerFor("51234562")).toBe("051234562");
  expect(offerFor("077001")).toBe("77001");
  await start(phone, "B20981");
  expect(["B2O981", "MVAB2098I"].map(offerFor)).toEqual(["B20981", "B20981"]);
  expect(offerFor("00077001")).toBe("77001");
  expect(offerFor("99999")).toBeUndefined();

  await inspect(phone, { mva: "51234562" });
  expect(offerFor("51234562")).toBeUndefined();
});
