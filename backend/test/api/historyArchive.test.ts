import { compactCode } from "@onceover/core";
import { afterAll, expect, test } from "vitest";
import { ok, openStore, runSql, startTestServer } from "../support";
import { agreementBefore, fillArchive } from "../../../bench/server/archive";

const server = await startTestServer();
afterAll(server.close);

// Enough for a search to go by the index of agreement numbers.
const INSPECTIONS = 2500;

test("in a long archive, a part of an old agreement finds its inspections at this store alone", async () => {
  const [store, other] = [await openStore(server), await openStore(server)];
  for (const each of [store, other])
    await fillArchive(server.databaseUrl, each, {
      inspections: INSPECTIONS,
      lastDay: "2026-03-08",
      photos: 1,
    });
  const all = await runSql(
    server.databaseUrl,
    "select * from inspections where location_id = $1 order by ordered_at desc",
    [store.id],
  );

  const oldest = agreementBefore(INSPECTIONS - 1);
  for (const q of [oldest, oldest.slice(0, 7).toLowerCase(), oldest.slice(-3), `${oldest}0`, "z"]) {
    const expected = all
      .filter((row) => `${row.mva} ${row.agreement_code}`.includes(compactCode(q)))
      .map((row) => row.ordered_at.toISOString());
    const { items } = await ok(store.manager.get(`/inspections?limit=200&q=${q}`));
    expect(
      items.map(({ orderedAt }) => orderedAt),
      q,
    ).toEqual(expected);
  }
});
