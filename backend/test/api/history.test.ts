import { newestFirst } from "@onceover/core";
import { beforeAll, expect, test } from "vitest";
import { clockOffBy } from "../car";
import { allPages, idsOf, invalid, onBothStorages } from "../suite";
import { buildRecord, ok, openStore, pinOn } from "../support";

const VISITS = {
  lastYear: { mva: "C99234", completedAt: "2025-03-08T02:30:00-08:00" },
  thursday: { mva: "A12345", agreement: "RA-70 4518", completedAt: "2026-03-05T09:12:40-08:00" },
  afternoon: { mva: "A12345", completedAt: "2026-03-08T14:30:02-07:00" },
  lateNight: {
    mva: "B20981",
    agreement: "aug3-13/13 100%",
    completedAt: "2026-03-08T23:30:00-07:00",
  },
  august: { mva: "051234562", completedAt: "2026-08-03T00:10:00+09:00" },
};

onBothStorages((server) => {
  const names = new Map();
  let manager;

  beforeAll(async () => {
    const store = await openStore(server);
    manager = store.manager;
    for (const [name, visit] of Object.entries(VISITS)) {
      names.set((await ok(manager.post("/inspections", buildRecord(store, visit)))).id, name);
    }
  });

  const search = (query) => manager.get(`/inspections?${new URLSearchParams(query)}`);

  test.each([
    [{}, "august lateNight afternoon thursday lastYear"],
    [{ locationId: "", q: "b2", from: "", to: "", mva: "" }, "lateNight"],
    [{ q: "a123" }, "afternoon thursday"],
    [{ q: " a123-45 " }, "afternoon thursday"],
    [{ q: "234" }, "august afternoon thursday lastYear"],
    [{ q: "9" }, "lateNight lastYear"],
    [{ q: "2026" }, ""],
    [{ q: "%" }, "lateNight"],
    [{ q: "_" }, ""],
    [{ q: "ra704518" }, "thursday"],
    [{ q: "70-45 1" }, "thursday"],
    [{ q: "r" }, "thursday"],
    [{ q: "518704" }, ""],
    [{ q: "45" }, "august afternoon thursday"],
    [{ q: "4518 mar 5" }, "thursday"],
    [{ q: "4518 mar 8" }, ""],
    [{ q: "13/13" }, "lateNight"],
    [{ q: "AUG3" }, "august lateNight"],
    [{ q: "2pm" }, "afternoon"],
    [{ q: "March" }, "lateNight afternoon thursday lastYear"],
    [{ q: "mar 2026" }, "lateNight afternoon thursday"],
    [{ q: "2026-08" }, "august"],
    [{ q: "2026-02" }, ""],
    [{ q: "3-5-26" }, "thursday"],
    [{ q: "Thursday, March 5" }, "thursday"],
    [{ q: "A_2345" }, ""],
    [{ q: "2026-03-08" }, "lateNight afternoon"],
    [{ q: "2026-03-09" }, ""],
    [{ q: "3/8/2026" }, "lateNight afternoon"],
    [{ q: "3/8/2026", dayFirst: "true" }, "august"],
    [{ q: "Mar 8" }, "lateNight afternoon lastYear"],
    [{ q: "8 March" }, "lateNight afternoon lastYear"],
    [{ q: "14:30" }, "afternoon"],
    [{ q: "2:30 pm" }, "afternoon"],
    [{ q: "2:30" }, "afternoon lastYear"],
    [{ q: "A12345 mar 8" }, "afternoon"],
    [{ mva: "a12345" }, "afternoon thursday"],
    [{ mva: "A1234" }, ""],
    [{ from: "2026-03-04", to: "2026-03-06" }, "thursday"],
    [{ from: "2026-03-05", to: "2026-03-08" }, "lateNight afternoon thursday"],
    [{ from: "2026-08-03" }, "august"],
    [{ from: "2026-08-03", to: "9999-12-31" }, "august"],
    [{ to: "2026-03-07", q: "234" }, "thursday lastYear"],
  ])("%j finds [%s]", async (query, expected) => {
    const found = idsOf(await ok(search(query))).map((id) => names.get(id));
    expect(found.join(" ")).toBe(expected);
  });

  test("today is the day on the caller's clock", async () => {
    const foundAt = async (time, q) => {
      const page = await ok(manager.get(`/inspections?q=${q}`, { "X-Device-Time": time }));
      return idsOf(page).map((id) => names.get(id));
    };
    expect(await foundAt("2026-03-05T23:59:00-08:00", "today")).toEqual(["thursday"]);
    expect(await foundAt("2026-03-06T00:01:00-08:00", "today")).toEqual([]);
    expect(await foundAt("2026-03-06T00:01:00-08:00", "yesterday")).toEqual(["thursday"]);
  });

  test("a photo's stamp finds its report, and newDamage those with damage marked as New", async () => {
    const store = await openStore(server);
    const send = async (completedAt, isNew) => {
      const record = buildRecord(store, { completedAt });
      const finished = {
        completedAt: "2026-03-09T00:04:00-07:00",
        damages: [pinOn(record, { isNew })],
      };
      return (await ok(store.manager.post("/inspections", { ...record, ...finished }))).id;
    };
    const dented = await send("2026-03-08T23:57:00-07:00", true);
    const other = await send("2026-03-08T23:58:00-07:00", false);
    const found = async (query) =>
      idsOf(await ok(store.manager.get(`/inspections?${new URLSearchParams(query)}`)));

    expect(await found({ q: "A12345 · 2026-03-08 23:58" })).toEqual([other]);
    expect(await found({ newDamage: "true" })).toEqual([dented]);
    expect(await found({ newDamage: "true", q: "A12345 · 2026-03-08 23:58" })).toEqual([]);
    expect(await found({ newDamage: "false" })).toEqual([other, dented]);
  });

  test("an impossible date, time or range is a 400", async () => {
    expect(await search({ q: "Feb 30" })).toMatchObject(invalid("q"));
    expect(await search({ q: "25:61" })).toMatchObject(invalid("q"));
    expect(await search({ from: "2026-02-30" })).toMatchObject(invalid("from"));
    expect(await search({ from: "2026-03-08", to: "2026-03-05" })).toMatchObject(invalid("to"));
  });

  test("a range finds the date that a slow clock printed, wherever that inspection is placed", async () => {
    const store = await openStore(server);
    const { id } = await ok(
      store.manager.post("/inspections", buildRecord(store, VISITS.thursday), clockOffBy(-500)),
    );
    expect(
      idsOf(await ok(store.manager.get("/inspections?from=2026-03-05&to=2026-03-05"))),
    ).toEqual([id]);
  });

  test("History is of one location: the one asked for, or else the current one", async () => {
    const airport = await openStore(server, { manager, name: "Airport" });
    const { id } = await ok(manager.post("/inspections", buildRecord(airport)));
    expect(idsOf(await ok(search({ locationId: airport.id, q: "a123" })))).toEqual([id]);
    expect(idsOf(await ok(search({})))).not.toContain(id);
  });

  test("a search that matches a whole fleet pages in order, through ties", async () => {
    const store = await openStore(server);
    const send = (mva, agreement = null) =>
      ok(store.manager.post("/inspections", buildRecord(store, { mva, agreement })));
    const fleet = [];
    for (let number = 1000; number < 1110; number++) fleet.push(await send(`VAN${number}`));
    fleet.push(await send("B20981", "Van 7"), await send("VAN7", "Van 7"));
    await send("A12345");

    expect((await ok(store.manager.get("/inspections"))).items).toHaveLength(50);
    expect(await allPages(store.manager, "/inspections?q=van")).toEqual(fleet.sort(newestFirst));
  });
});
