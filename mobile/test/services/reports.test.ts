import { expect, test } from "vitest";
import { UPLOADED_FILES_BUDGET_BYTES } from "@/services/storageCleanup";
import { folderOf } from "@/services/paths";
import { formOf, ok, picture } from "../../../backend/test/support";
import { inspect, inspectAndUpload, locationOf, shoot, start } from "../support";
import { filesOf, messageOf, onServer, sharedReport, suiteWorld, unsentIds } from "./suite";

const { newStore, teammatePhone } = await suiteWorld();

function breakPrinter({ hardware }) {
  const { printToPdf } = hardware;
  hardware.printToPdf = () => Promise.reject(new Error("The print service died"));
  return () => (hardware.printToPdf = printToPdf);
}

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

test("a report printed late shows the company, logo and inspector as at Finish", async () => {
  const { store, phone } = await newStore();
  async function rebrand(companyName, colour) {
    const logo = await picture(40, 20, colour).png().toBuffer();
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

  await inspectAndUpload(phone);

  const isOnPhone = (inspection) => filesOf(phone, inspection).length > 0;
  expect([draft, unsent, ...uploaded].map(isOnPhone)).toEqual([true, true, false, true, true]);
  expect(unsentIds(phone)).toEqual([unsent.id]);
  expect(await sharedReport(phone, uploaded[0])).toBe(report);
});
