import { setTimeout } from "node:timers/promises";
import { isWholePdf } from "@onceover/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { UPLOADED_FILES_BUDGET_BYTES } from "@/services/storageCleanup";
import { folderOf, photoPaths, reportPath } from "@/services/paths";
import { formOf, ok, picture } from "../../../backend/test/support";
import { finish, inspect, inspectAndUpload, locationOf, pin, shoot, start } from "../support";
import { filesOf, messageOf, onServer, sharedReport, suiteWorld, unsentIds } from "./suite";

const { newStore, teammatePhone } = await suiteWorld();

function breakPrinter({ hardware }) {
  const { printToPdf } = hardware;
  hardware.printToPdf = () => Promise.reject(new Error("The print service died"));
  return () => (hardware.printToPdf = printToPdf);
}

const cutShort = async ({ disk: { files } }, path: string, end: number) =>
  files.write(path, (await files.read(path)).subarray(0, end));

test("the PDF is made once, offline, and every phone shares that same file", async () => {
  const { store, phone } = await newStore();
  phone.goOffline();
  const record = await inspect(phone);
  const report = await sharedReport(phone, record);
  expect(phone.shared[0].path).toMatch(/\/A12345_checkout_\d{4}-\d\d-\d\d_\d{4}\.pdf$/);

  phone.goOnline();
  await phone.restart();
  await phone.app.sync();
  expect(await sharedReport(phone, record)).toBe(report);
  expect(await sharedReport(await teammatePhone(store), record)).toBe(report);
});

test("a failed print leaves the inspection completed, and the queue prints again", async () => {
  const { store, phone } = await newStore();
  const teammate = await teammatePhone(store);
  const mend = breakPrinter(phone);
  const record = await inspectAndUpload(phone);

  expect(await messageOf(phone.app.reports.share(record))).toMatch(/PDF could not be made/);
  const { status, photos } = await onServer(store, record);
  expect([status, photos[0].remotePath]).toEqual(["completed", expect.any(String)]);
  expect(await messageOf(teammate.app.reports.share(record))).toMatch(/Report not uploaded yet/);

  mend();
  await phone.app.uploads.flush();
  expect(await sharedReport(teammate, record)).toContain("A12345");
});

test("photos give way to a report that is being printed, but not to one that hangs", async () => {
  const { store, phone } = await newStore();
  const { printToPdf } = phone.hardware;
  let endPrint;
  phone.hardware.printToPdf = (html) =>
    new Promise((resolve) => (endPrint = () => resolve(printToPdf(html))));
  const record = await inspect(phone);
  const firstPhotoOnServer = async () => (await onServer(store, record)).photos[0].remotePath;

  const sent = Promise.all([phone.app.reports.make(record.id), phone.app.uploads.flush()]);
  await new Promise((recordArrived) => phone.app.stores.cached.subscribe(recordArrived));
  const callsSoFar = phone.calls.length;
  await setTimeout(300);
  expect(phone.calls).toHaveLength(callsSoFar);

  await expect.poll(firstPhotoOnServer, { timeout: 30_000 }).toEqual(expect.any(String));
  endPrint();
  await sent;
  expect(unsentIds(phone)).toEqual([]);
});

test("a report printed late shows the company, logo and inspector as at Finish", async () => {
  const { store, phone } = await newStore();
  async function rebrand(companyName, color) {
    const logo = await picture(40, 20, color).png().toBuffer();
    await ok(store.manager.patch(`/companies/${store.companyId}`, formOf({ companyName, logo })));
    await phone.app.refresh();
    return (await store.manager.get(locationOf(phone).company.logoPath)).bytes.toString("base64");
  }
  const oldLogo = await rebrand("Old Rentals", "red");
  const record = await inspect(phone);
  await rebrand("New Rentals", "green");
  await phone.app.account.rename("Samuel R.");

  const report = await sharedReport(phone, record);
  for (const frozen of ["Old Rentals", oldLogo, "Sam Rivera"]) expect(report).toContain(frozen);
});

test("a logo whose download failed earlier is fetched for the report, but never waited for offline", async () => {
  const { store, phone } = await newStore();
  const logo = await picture(40, 20).png().toBuffer();
  await ok(store.manager.patch(`/companies/${store.companyId}`, formOf({ logo })));
  const isLogo = ({ route }) => route.includes("/logo");
  phone.interfere(503, isLogo);
  await phone.app.refresh();

  phone.goOffline();
  const offline = await inspect(phone, { mva: "B77777" });
  phone.calls.length = 0;
  expect(await sharedReport(phone, offline)).not.toContain("image/png");
  expect(phone.calls.filter(isLogo)).toEqual([]);

  phone.goOnline();
  const saved = (await store.manager.get(locationOf(phone).company.logoPath)).bytes;
  expect(await sharedReport(phone, await inspect(phone))).toContain(saved.toString("base64"));
});

test.each([0, 20, -200])(
  "a PDF cut at byte %i is printed again, or once uploaded, downloaded again",
  async (end) => {
    const { store, phone } = await newStore();
    const record = await inspect(phone);
    await phone.app.reports.make(record.id);

    await cutShort(phone, reportPath(record), end);
    expect(isWholePdf(Buffer.from(await sharedReport(phone, record)))).toBe(true);

    await cutShort(phone, reportPath(record), end);
    await phone.app.uploads.flush();
    const uploaded = (await store.manager.get((await onServer(store, record)).pdfPath)).bytes;
    expect(isWholePdf(uploaded)).toBe(true);

    await cutShort(phone, reportPath(record), end);
    expect(await sharedReport(phone, record)).toBe(uploaded.toString());
  },
);

test("a small copy is made again from its photo, and a photo that is lost is only left out", async () => {
  const { phone } = await newStore();
  const draft = await start(phone);
  const paths = [];
  for (const step of ["front", "back", "interior", "trunk"] as const) {
    const { id } = await shoot(phone, draft, step);
    await pin(phone, draft, id);
    paths.push(photoPaths(draft, id));
  }
  const record = await finish(phone, draft);
  const [withoutSmall, withCutSmall, onlySmall, lost] = paths;
  for (const path of [withoutSmall.small, onlySmall.stamped, lost.small])
    await phone.disk.files.remove(path);
  for (const path of [withCutSmall.small, lost.stamped]) await cutShort(phone, path, 300);

  const report = await sharedReport(phone, record);

  for (const { small } of [withoutSmall, withCutSmall, onlySmall]) {
    expect(report).toContain(await phone.disk.files.readBase64(small));
    expect(await sharp(await phone.disk.files.read(small)).stats()).toMatchObject({
      isOpaque: true,
    });
  }
  // Three photos, and the enlarged crop of each one's mark.
  expect(report.match(/<img /g)).toHaveLength(6);
  expect(report.match(/file was missing or damaged/g)).toHaveLength(1);
});

test("a portal's page is never kept as a teammate's report", async () => {
  const { store, phone } = await newStore();
  const record = await inspectAndUpload(phone);
  const teammate = await teammatePhone(store);
  teammate.interfere(200, ({ route }) => route.includes("/files/"));

  expect(await messageOf(teammate.app.reports.share(record))).toMatch(/cannot be reached/);
  expect(filesOf(teammate, record)).toEqual([]);
});

test("past 500 MB the oldest uploaded files leave, and come back on demand", async () => {
  const { phone } = await newStore();
  const ballast = Buffer.alloc(UPLOADED_FILES_BUDGET_BYTES * 0.4);
  const weighDown = (inspection) =>
    phone.disk.files.write(`${folderOf(inspection)}/ballast`, ballast);
  const draft = await start(phone, "B77777");
  await shoot(phone, draft, "front");
  const unsent = await inspect(phone, { mva: "C88888" });
  phone.interfere(413, ({ body }) => body.includes(unsent.id));
  const uploaded = [];
  for (let count = 0; count < 3; count++) uploaded.push(await inspectAndUpload(phone));
  const report = await sharedReport(phone, uploaded[0]);
  for (const inspection of [draft, unsent, ...uploaded]) await weighDown(inspection);

  await phone.app.sync();

  const isOnPhone = (inspection) => filesOf(phone, inspection).length > 0;
  expect([draft, unsent, ...uploaded].map(isOnPhone)).toEqual([true, true, false, true, true]);
  expect(unsentIds(phone)).toEqual([unsent.id]);
  expect(await sharedReport(phone, uploaded[0])).toBe(report);
});
