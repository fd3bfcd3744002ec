import { problemSchema } from "@onceover/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { suiteServer } from "../suite";
import { signIn } from "../support";
import { ANSWERS, ASKERS, requestFor, send } from "./table";
import { buildWorld } from "./world";

const server = await suiteServer({
  rateLimits: { inviteTriesPerUser: 1e6, storeFormsPerUser: 1e6, signInsPerAddress: 1e6 },
});

const NO_ID = "00000000-0000-0000-0000-000000000000";
const ODD_TIMES = [
  "0000-01-01",
  "2026-02-30T00:00:00Z",
  "1970-01-01T00:00:00Z",
  "1970-01-01T00:00:00+14:00",
  "2999-12-31T23:59:59.999999-23:59",
  "9999-12-31T23:59:59-23:59",
];
const ODD_TEXTS = ["", "\0", "a\0b", "\ud83d", "O'Neil", "\\", "%", "-1", "1e99", "x".repeat(3000)];
const ODD_IDS = [NO_ID, `${NO_ID}_A12345`, `99999999999999_${NO_ID}`, "constructor"];
const QUERY_NAMES = "locationId q mva from to cursor limit since asOf status size dayFirst".split(
  " ",
);
const CONTENT_TYPES = [
  "application/json",
  "application/json; charset=klingon",
  "text/plain",
  "multipart/form-data",
  "multipart/form-data; boundary=x",
];

const oddText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TIMES, ...ODD_TEXTS, ...ODD_IDS) },
  fc.string({ unit: "binary" }),
);
const oddValue = fc.oneof({ weight: 3, arbitrary: oddText }, fc.jsonValue({ maxDepth: 2 }));
const oddUrlPart = fc.oneof(
  { weight: 5, arbitrary: oddText.map((text) => encodeURIComponent(text.toWellFormed())) },
  fc.constantFrom("%", "%E0%A4"),
);

/** The value with one of its parts, at any depth, replaced by something odd. */
function withOddPart(value) {
  const keys =
    value && typeof value === "object" && !Buffer.isBuffer(value) ? Object.keys(value) : [];
  if (keys.length === 0) return oddValue;
  const copyWith = (key, part) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
  return fc
    .constantFrom(...keys)
    .chain((key) => withOddPart(value[key]).map((part) => copyWith(key, part)));
}

/** Each change spoils one part of a good request, so that the rest gets past the first checks. */
function spoilings({ method, pattern, params, body }) {
  const pair = fc.tuple(fc.constantFrom(...QUERY_NAMES), oddUrlPart).map((each) => each.join("="));
  const header = (name, values) => fc.record({ [name]: fc.constantFrom(...values) });
  const inPath = Object.keys(params).filter((name) => pattern.includes(`:${name}`));
  const ofBody = [
    { weight: 6, arbitrary: fc.record({ body: withOddPart(body) }) },
    fc.record({ body: oddText, headers: header("Content-Type", CONTENT_TYPES) }),
    fc.record({ headers: header("Content-Encoding", ["gzip", "rot13"]) }),
  ];
  return fc.oneof(
    fc.record({ query: fc.array(pair, { maxLength: 2 }).map((pairs) => pairs.join("&")) }),
    fc.record({ headers: header("X-Device-Time", ODD_TIMES) }),
    ...inPath.map((name) => oddUrlPart.map((odd) => ({ params: { ...params, [name]: odd } }))),
    ...(method === "GET" ? [] : ofBody),
  );
}

test.each(Object.entries(ANSWERS))("%s meets nonsense with no 500", async (route, statuses) => {
  server.advance({ days: 1 });
  const world = await buildWorld(server);
  const allowed = ASKERS.filter((_, column) => statuses[column] < 300);
  // Of those who may change a location, only the operator may send every field.
  const sender = route === "PATCH /locations/:id" ? "operator" : (allowed.at(-1) ?? "stranger");
  const endsSession = ["POST /auth/sign-out", "DELETE /me"].includes(route);

  const property = fc.asyncProperty(fc.gen(), async (draw) => {
    const good = requestFor(route, world);
    const asker = endsSession ? await signIn(server) : world.people[sender];
    const { status, body } = await send(asker, { ...good, ...draw(spoilings, good) });
    expect(status).toBeLessThan(500);
    if (status >= 400) expect(body).toEqual(problemSchema.parse(body));
  });
  await fc.assert(property, { numRuns: endsSession ? 20 : Number(process.env.RUNS ?? 100) });
});
