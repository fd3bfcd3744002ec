import { get } from "node:http";
import express from "express";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { createClient, ok, signIn, silentLogger } from "../../backend/test/support";
import { Pdf } from "../../e2e/support/pdf";
import { LOGINS } from "../sample/logins";
import { seed } from "../sample/seed";
import { startDevServer } from "../server/devServer";
import { createMemoryMedia, createMemoryModels } from "../server/memory";

const page = vi.fn<express.RequestHandler>((_request, response) => void response.end());
const server = await startDevServer({
  models: createMemoryModels(),
  media: createMemoryMedia(),
  logger: silentLogger,
  page,
});
const reachable = { url: server.url, codeFor: server.takeCode };
const devPage = createClient(server.origin, {
  "Sec-Fetch-Site": "same-origin",
  "Content-Type": "text/html",
});

afterEach(() => devPage.send("PUT", "/dev/fault/none"));
afterAll(() => server.close());

test("the dev page can print, but what it prints can fetch nothing and run nothing", async () => {
  const html = `<p>Plain</p><img src="${server.origin}/probe"><script>document.write("Scripted")</script>`;
  const { bytes } = await devPage.post("/dev/print", html);
  expect(new Pdf(bytes).text).toBe("Plain");
  expect(page).not.toHaveBeenCalled();
});

test.each([{}, { "Sec-Fetch-Site": "cross-site" }, { "Sec-Fetch-Site": "same-site" }])(
  "printing and codes are refused to a caller with %o",
  async (headers) => {
    const other = createClient(server.origin, headers);
    expect((await other.post("/dev/print", "<p>Hello</p>")).status).toBe(403);
    expect((await other.get("/dev/state")).status).toBe(403);
  },
);

test("a page under another name that leads to this machine is refused", async () => {
  const headers = { Host: "elsewhere.example", "Sec-Fetch-Site": "same-origin" };
  const status = await new Promise((resolve) =>
    get(`${server.origin}/dev/state`, { headers }, (reply) => resolve(reply.resume().statusCode)),
  );
  expect(status).toBe(403);
});

test("the panel can make the server fail, or refuse writes with 409", async () => {
  const person = await signIn(reachable);
  await devPage.send("PUT", "/dev/fault/fail");
  expect((await person.get("/me")).status).toBe(503);
  await devPage.send("PUT", "/dev/fault/conflict");
  expect((await person.get("/me")).status).toBe(200);
  expect((await person.patch("/me", { displayName: "Sam" })).status).toBe(409);
});

test("the sample data is a team's week of uploaded inspections, with real reports", async () => {
  await seed(server);
  const employee = await signIn(reachable, LOGINS.employee);
  const { items } = await ok(employee.get("/inspections"));
  expect(items.map(({ status }) => status)).toEqual(Array(10).fill("uploaded"));
  const report = new Pdf((await employee.get(items[0].pdfPath)).bytes);
  expect(report.pages[0]).toMatch(/B20981 · Check-out .* Previous mileage 12,040 .* 2 existing/);
  const sampleCar = await ok(employee.get(`/vehicles/${items[0].locationId}_A12345`));
  expect(sampleCar).toMatchObject({
    lastMileage: 48213,
    lastInspection: { kind: "checkout", fuel: "F", agreement: "RA-204518" },
    knownDamage: [{ type: "chip" }, { type: "scratch" }],
  });
});
