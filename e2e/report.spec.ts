import { hire, ok } from "../backend/test/support";
import { DENT, SCRATCH } from "../dev/sample/marks";
import { expect, test } from "./support/fixtures";

const PHOTOGRAPHED = ["Passenger side", "Dashboard"];

test("a second phone with no signal checks a car in, and prints the first phone's photo as Before", async ({
  phone,
  openPhone,
  site,
  store,
}) => {
  await phone.start();
  await phone.walk(PHOTOGRAPHED);
  await expect(phone.field("Mileage")).toHaveValue("48,213");
  await phone.enterReadings({ fuel: "F" });
  await phone.markDamage("Passenger side", SCRATCH.x, SCRATCH.y, "Scratch", SCRATCH);
  await phone.finish();
  await phone.text(/^Uploaded$/).waitFor();
  const [out] = (await ok(store.manager.get("/inspections"))).items;
  const [side, dashboard] = out.photos.filter(({ skipped }) => !skipped);

  const garage = await openPhone();
  const lastDownload = garage.page.waitForResponse(new RegExp(`${dashboard.id}.size=medium`));
  await garage.signIn(await hire(site, store));
  await (await lastDownload).finished();
  await garage.set({ isAirplaneMode: true, odometer: 48500, hasDent: true });

  await garage.start("check-in");
  await garage.walk(PHOTOGRAPHED);
  await expect(garage.field("Mileage")).toHaveValue("48,500");
  await garage.enterReadings();
  await garage.markDamage("Passenger side", DENT.x, DENT.y, "Dent", { isNew: true });
  await garage.finish();
  const pdf = await garage.sharePdf();

  const report = `report ${out.id.slice(0, 8)}`;
  for (const fact of [
    "Difference +287",
    "Fuel F → 3/4",
    "Existing damage as of last sync",
    "1 Dent New Passenger side",
    `Before · check-out by Sam Rivera, ${report} After · Passenger side`,
    `Scratch · Passenger side Rear door, 5 in Since ${out.completedAt.slice(0, 10)}, ${report}`,
  ]) {
    expect(pdf.pages[0]).toContain(fact);
  }
  // Chromium puts a JPEG into the PDF byte for byte.
  const before = (await store.manager.get(`${side.remotePath}?size=medium`)).bytes;
  expect(pdf.bytes.includes(before)).toBe(true);
  // Both odometers, the dent enlarged, before, after, and the scratch.
  expect(pdf.images.filter(({ page }) => page === 1)).toHaveLength(6);
});
