import { describe, expect, test } from "vitest";
import { knownHistoryOf, withRecords } from "../../src";
import { at, vehicleAfter, visit } from "../support/history";

const PHOTOS = ["front", "back", "extra"].map((step) => ({ id: step, step, skipped: true }));

const mark = (id, more = {}) => ({
  id,
  photoId: "front",
  x: 0.5,
  y: 0.5,
  type: "scratch",
  isNew: false,
  note: null,
  closeUpPhotoId: null,
  ...more,
});
const marking = (hour, damages, more = {}) =>
  visit(hour, null, null, { photos: PHOTOS, damages, ...more });
const knownAfter = (...visits) => vehicleAfter(visits).knownDamage;
const idsAfter = (...visits) => knownAfter(...visits).map(({ id }) => id);

const scratched = marking(1, [mark("a", { note: "5 in" })]);

test("a mark is known as it was first made, with where and when", () => {
  const { isNew, ...made } = scratched.damages[0];
  expect(knownAfter(scratched)).toEqual([
    { ...made, inspectionId: scratched.id, step: "front", recordedAt: at(1) },
  ]);
});

test.each([[[]], [null]])("an inspection that lists %j erases none", (existingDamage) => {
  expect(idsAfter(scratched, marking(2, [], { existingDamage }))).toEqual(["a"]);
});

test("a mark outlives its inspection only if another lists it", () => {
  const deleted = { ...scratched, deletedAt: new Date() };
  expect(idsAfter(deleted)).toEqual([]);
  expect(idsAfter(deleted, marking(2, [], { existingDamage: knownAfter(scratched) }))).toEqual([
    "a",
  ]);
});

test("a repair holds though a phone that missed it lists the mark, until it is deleted", () => {
  const repair = marking(2, [], { clearedDamageIds: ["a"] });
  const unaware = marking(3, [], { existingDamage: knownAfter(scratched) });
  expect(idsAfter(scratched, repair, unaware)).toEqual([]);
  expect(idsAfter(scratched, { ...repair, deletedAt: new Date() }, unaware)).toEqual(["a"]);
  expect(withRecords(vehicleAfter([scratched, repair]), [unaware], unaware).knownDamage).toEqual(
    [],
  );
});

describe("in a record with no list of existing damage", () => {
  test.each([
    ["at the same spot", { x: 0.65, y: 0.35 }, ["a"]],
    ["further away", { x: 0.66 }, ["a", "b"]],
    ["of another type", { type: "dent" }, ["a", "b"]],
    ["on another step", { photoId: "back" }, ["a", "b"]],
    ["that is New", { isNew: true }, ["a", "b"]],
  ])("a mark %s leaves %j", (_which, change, ids) => {
    expect(idsAfter(scratched, marking(2, [mark("b", change)]))).toEqual(ids);
  });

  test("marks on extras, and two on one photo, are all their own", () => {
    const onExtra = (id) => mark(id, { photoId: "extra" });
    expect(
      idsAfter(marking(1, [onExtra("a"), mark("b"), mark("c")]), marking(2, [onExtra("d")])),
    ).toEqual(["a", "b", "c", "d"]);
  });

  test("a mark where one was repaired is fresh damage", () => {
    expect(
      idsAfter(scratched, marking(2, [], { clearedDamageIds: ["a"] }), marking(3, [mark("b")])),
    ).toEqual(["b"]);
  });

  test("listing or clearing the second pin of a scratch counts for the first", () => {
    const again = marking(2, [mark("b")]);
    expect(
      idsAfter(scratched, again, marking(3, [], { existingDamage: knownAfter(again) })),
    ).toEqual(["a"]);
    expect(idsAfter(scratched, again, marking(3, [], { clearedDamageIds: ["b"] }))).toEqual([]);
  });
});

test("with a list, a mark at the same spot is its own, since the inspector was asked", () => {
  expect(idsAfter(scratched, marking(2, [mark("b")], { existingDamage: [] }))).toEqual(["a", "b"]);
});

test("a record lists the newest hundred, and counts the rest", () => {
  const visits = Array.from({ length: 103 }, (_, index) =>
    marking(index / 2, [mark(`m${index}`, { isNew: true })]),
  );
  const { existingDamage, unlistedDamageCount } = knownHistoryOf(vehicleAfter(visits));
  expect([existingDamage.length, existingDamage[0].id, unlistedDamageCount]).toEqual([
    100,
    "m3",
    3,
  ]);
});
