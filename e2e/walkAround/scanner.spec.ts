import { expect, near, test } from "../support/fixtures";
import { uploadEarlier } from "../support/history";
import { barcodeLabel, plainJpeg } from "../support/pictures";
import { placeIn } from "../support/pixels";

test("a VIN is not a vehicle barcode, and scanning goes on to a Code 128 label", async ({
  phone,
}) => {
  await phone.aimAt(await barcodeLabel("1HGCM82633A004352", "CODE39"));
  await phone.tap("Scan MVA");
  await expect(phone.text("Not a vehicle barcode")).toBeVisible();
  await phone.aimAt(await barcodeLabel("k77410", "CODE128"));
  await expect(phone.heading("K77410")).toBeVisible();
});

test("with the camera denied it explains, takes a typed MVA, and recovers after Settings", async ({
  phone,
}) => {
  await phone.set({ isCameraAllowed: false });
  await phone.tap("Scan MVA");
  await expect(phone.heading("Camera access is off")).toBeVisible();

  await phone.tap("Type MVA");
  await expect(phone.field("MVA")).toBeFocused();
  await phone.field("MVA").fill("a1");
  await phone.tap("Continue");
  await expect(phone.role("alert")).toHaveText("An MVA is 4 to 12 letters and digits");
  await phone.field("MVA").fill(" a123-45 ");
  await phone.tap("Continue");
  await expect(phone.heading("A12345")).toBeVisible();

  await phone.tap("Start check-out");
  await expect(phone.button("Take photo")).toBeDisabled();
  phone.page.on("dialog", (settings) => settings.accept());
  await phone.tap("Open Settings");
  await phone.tap("Take photo");
  await expect(phone.heading("2/8 Front")).toBeVisible();
});

test("a car known with a leading zero is offered, and check-in leads after its check-out", async ({
  store,
  openPhone,
}) => {
  await uploadEarlier(store, { mva: "051234562" });
  const phone = await openPhone(store.manager);
  await phone.set({ barcode: "51234562" });
  await phone.tap("Scan MVA");
  await expect(phone.button(/^Start/).first()).toHaveAccessibleName("Start check-out");

  await phone.tap(/^Did you mean 051234562/);
  await expect(phone.figure("Previous mileage 48,213")).toBeVisible();
  await expect(phone.button(/^Start/).first()).toHaveAccessibleName("Start check-in");
});

test("the frame is on the preview's center, and the flashlight stays on until Home", async ({
  phone,
}) => {
  const flashlight = phone.role("switch", "Flashlight");
  const boxOf = (testId) => phone.page.getByTestId(testId).boundingBox();
  await phone.aimAt(await plainJpeg(400, 300, "black"));
  await phone.tap("Scan MVA");
  expect(placeIn(await boxOf("scanner-preview"), await boxOf("aiming-frame"))).toEqual(
    near(0.5, 0.5),
  );

  await flashlight.click();
  await phone.set({ source: "sample" });
  await phone.tap("Start check-out");
  await phone.tap("Take photo");
  await phone.tap("Damage");
  await phone.tap("Retake");
  await expect(flashlight).toBeChecked();

  for (let screens = 3; screens > 0; screens--) await phone.tap("Close");
  await phone.aimAt(await plainJpeg(400, 300, "black"));
  await phone.tap("Scan MVA");
  await expect(flashlight).not.toBeChecked();
});
