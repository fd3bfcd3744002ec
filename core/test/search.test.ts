import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatAsRecorded, matchesFilter, parseSearch } from "../src";

const afternoon = {
  mva: "A12345",
  agreement: "ra-77 0918/b",
  completedAt: "2026-03-08T14:30:02-07:00",
  photos: [],
  damages: [],
};
const lateEvening = { ...afternoon, completedAt: "2026-03-08T23:30:00-07:00" };

const read = (typed: string, options = {}) =>
  parseSearch(typed, { today: "2026-12-10", ...options });

const finds = (typed: string, fields = {}, options = {}) =>
  matchesFilter({ ...afternoon, ...fields }, { search: read(typed, options) });

describe("A12345, finished on March 8 at 14:30", () => {
  test.each([
    ...["", "a123", "234", " a123-45 ", "A12345 mar 8", "8 march a12345"],
    ...[
      "2026-03-08",
      "2026–03–08",
      "3/8/2026",
      "03/08/26",
      "3-8-2026",
      "\u200e3/\u200e8/\u200e2026",
    ],
    ...["Mar 8", "8 March", "March 8th, 2026", "8th of March", "Mar. 8"],
    ...["14:30", "14:30:02", "2:30 pm", "2:30PM", "2:30\u202fp.m.", "2:30", "at 2:30 pm"],
    ...["A12345 · 2026-03-08 14:30", "a12345 on Mar 8, 2026 at 2:30 PM"],
    ...[
      "2345 mar 8",
      "mar 8 2345",
      "8 march 1234",
      "12 mar 8",
      "3.8.2026 RA77",
      "08-Mar-2026",
      "Mar 8,2026",
    ],
    ...["RA-77 0918/B", "ra770918", "7-709", "r", "8/b", "0918 mar 8 2pm"],
  ])("is found by %j", (typed) => {
    expect(finds(typed)).toBe(true);
  });

  test.each([
    ...["B123", "Mar 9", "3/8/2025", "2:30 am", "02:30", "A12345 mar 9", "B123 mar 8"],
    ...["1430", "2026", "20260308", "%", "A_2345"],
  ])("is not found by %j", (typed) => {
    expect(finds(typed)).toBe(false);
  });

  test("is in the history of its own MVA only", () => {
    expect(matchesFilter(afternoon, { mva: "A12345" })).toBe(true);
    expect(matchesFilter(afternoon, { mva: "A1234" })).toBe(false);
  });
});

describe("23:30 in Los Angeles, already the next day in UTC", () => {
  test("is found under March 8", () => {
    expect(finds("mar 8", lateEvening)).toBe(true);
    expect(finds("mar 9", lateEvening)).toBe(false);
  });

  test.each([
    [{ from: "2026-03-08", to: "2026-03-08" }, true],
    [{ from: "2026-03-09" }, false],
    [{ to: "2026-03-07" }, false],
  ])("in the range %j: %s", (range, isInside) => {
    expect(matchesFilter(lateEvening, range)).toBe(isInside);
  });
});

describe("finished on Thursday, December 10, 2026 at 17:42", () => {
  const december = { completedAt: "2026-12-10T17:42:00-08:00" };

  test.each([
    ...["5pm", "5 PM", "dec10", "10dec", "12-10-26", "Thursday, December 10", "Thu, Dec 10"],
    ...["December", "dec", "dec 2026", "2026-12", "12/2026", "December 10, 2026"],
    ...["Today", "today 5pm", "a123 dec10 5pm", "Dec 10, 5:42 PM"],
  ])("is found by %j", (typed) => {
    expect(finds(typed, december)).toBe(true);
  });

  test.each([
    ...["4pm", "6pm", "5am", "5:00 pm", "dec11", "12-10-25", "November", "dec 2025", "2026-11"],
    ...["yesterday", "d", "d10", "10", "12 10", "121026"],
  ])("is not found by %j", (typed) => {
    expect(finds(typed, december)).toBe(false);
  });

  test("is found by yesterday on the next day", () => {
    expect(finds("Yesterday", december, { today: "2026-12-11" })).toBe(true);
  });
});

test("a slashed date follows the phone's locale, unless only one order can be meant", () => {
  const dateOf = (typed, options?) => read(typed, options).dated.date;
  expect(dateOf("3/8/2026")).toEqual({ year: "2026", month: "03", day: "08" });
  expect(dateOf("3/8", { dayFirst: true })).toEqual({ year: null, month: "08", day: "03" });
  expect(dateOf("25/3")).toMatchObject({ month: "03", day: "25" });
  expect(dateOf("Sept. 3rd")).toMatchObject({ month: "09", day: "03" });
  expect(dateOf("feb 29")).toMatchObject({ month: "02", day: "29" });
});

test.each([
  ["DEC10", { mva: "XDEC107" }],
  ["5pm", { mva: "A15PM2" }],
  ["today", { agreement: "TODAY-1" }],
  ["12-10-26", { mva: "51210269" }],
  ["2026-12", { agreement: "2026-1234" }],
  ["13/13", { agreement: "2013/1377" }],
  ["feb 30", { agreement: "FEB 3017" }],
])("%s also matches as a part of %j", (typed, fields) => {
  expect(finds(typed, fields)).toBe(true);
});

test("a photo's stamp finds its report, even one finished the next day", () => {
  const photos = [{ skipped: false, stampText: "A12345 · 2026-03-07 23:58" }];
  for (const typed of [
    photos[0].stampText,
    "a12345 2026-03-07 23:58",
    "A12345 • 2026-03-07 23:58",
    "A12345 - 2026-03-07 23:58",
  ])
    expect(finds(typed, { photos }), typed).toBe(true);
  expect(finds("A12345 · 2026-03-07 23:57", { photos })).toBe(false);
});

test("the New damage filter passes only damage marked as New", () => {
  const passes = (damages) => matchesFilter({ ...afternoon, damages }, { newDamage: true });
  expect([[], [{ isNew: false }], [{ isNew: false }, { isNew: true }]].map(passes)).toEqual([
    false,
    false,
    true,
  ]);
});

test("any part of any agreement number finds it, whatever date it looks like", () => {
  const piece = fc.constantFrom(
    "RA",
    "dec",
    "may",
    "pm",
    "2026",
    "12",
    "30",
    "5",
    "-",
    " ",
    "/",
    ":",
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 8 }),
      fc.nat(8),
      fc.nat(12),
      (pieces, start, length) => {
        const agreement = pieces.join("");
        expect(finds(agreement.slice(start, start + length).toUpperCase(), { agreement })).toBe(
          true,
        );
      },
    ),
  );
});

test("an MVA typed with hyphens is not a date", () => {
  for (const typed of ["5123-45-62", "23-45-62"]) {
    expect(read(typed)).toMatchObject({ dated: null, impossible: null });
    expect(finds(typed, { mva: "51234562" })).toBe(true);
  }
});

test.each(["feb 30", "2/29/2026", "2026-02-30", "13/13", "25:00", "14:60", "14:30 am"])(
  "%s is named as impossible",
  (words) => {
    expect(read(`A12345 ${words}`).impossible).toBe(words);
    expect(finds(`A12345 ${words}`)).toBe(false);
  },
);

test("any inspection is found by part of its MVA with its date and time, however written", () => {
  const searches = fc.record({
    mva: fc.stringMatching(/^[A-Z]\d{5,9}$/),
    moment: fc.date({
      min: new Date("2020-01-01"),
      max: new Date("2040-01-01"),
      noInvalidDate: true,
    }),
    date: fc.constantFrom("yyyy-MM-dd", "M/d/yyyy", "MMM d", "d MMMM", "MMMM do, yyyy"),
    time: fc.constantFrom("HH:mm", "h:mm a", "h:mm"),
  });
  fc.assert(
    fc.property(searches, ({ mva, moment, date, time }) => {
      const completedAt = moment.toISOString();
      const typed = `${mva.slice(-4)} ${formatAsRecorded(completedAt, `${date} ${time}`)}`;
      expect(finds(typed, { mva, completedAt }), typed).toBe(true);
    }),
  );
});
