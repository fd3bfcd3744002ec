import { expect, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { finishCheckOut, showBarcode, signIn, walkRound } from "./support/journeys";
import { signal } from "./support/networking";
import { inspectionsOnServer } from "./support/server";
import {
  control,
  doubleTapPhoto,
  drag,
  enter,
  heading,
  layOut,
  returnToApp,
  tap,
  tapPhoto,
} from "./support/user";

async function atStep(title: string, action: string) {
  await heading(title);
  await tap(action);
}

test("an inspection goes from the barcode to a shared report and the server", async () => {
  const { phone, team } = await signIn();
  expect(screen.getByText("Trial: 14 days left")).toBeOnTheScreen();
  await tap("Scan MVA");
  await showBarcode("*A12345*", "org.iso.Code39");
  await tap("Start check-out");

  const shutter = await control("Take photo");
  fireEvent.press(shutter, { nativeEvent: {} });
  fireEvent.press(shutter, { nativeEvent: {} });
  await heading("2/8 Front");
  expect(phone.camera.takePictureAsync.mock.calls).toMatchObject([[{ skipProcessing: true }]]);
  expect(screen.getAllByTestId("camera", { includeHiddenElements: true })).toHaveLength(1);

  await atStep("2/8 Front", "Take photo");
  await atStep("3/8 Passenger side", "Retake Front");
  await atStep("2/8 Front", "Take photo");
  await atStep("3/8 Passenger side", "Skip");
  await atStep("4/8 Rear passenger corner", "Take photo");
  await atStep("5/8 Back", "Take photo");
  await atStep("6/8 Driver side", "Take photo");
  await atStep("7/8 Interior", "Take photo");
  await atStep("8/8 Trunk", "Take photo");
  await atStep("Dashboard", "Take photo");

  await screen.findByDisplayValue("48,213");
  await drag("fuel-drag", [0.1, 0.5], [0.7, 0.5]);
  await screen.findByRole("radio", { name: "Fuel 3/4", checked: true });
  await tap("Low tire", "switch");
  await tap(/^(Continue|Confirm \d)/);

  await control("Passenger side skipped");
  await tap("Mark damage: Back");
  await heading("Back");
  await tapPhoto([0.5, 0.5]);
  await tap("Dent", "radio");
  await drag("marker-drag", [0.5, 0.5], [0.25, 0.75]);
  await enter("Note", "Coin size");
  await tap("Close-up");
  await atStep("Close-up", "Take photo");
  await control("View close-up");
  await tap("Save");
  await tap("Back to review");

  await tap(/^Finish check-/);
  await tap("Share PDF");
  await waitFor(() => expect(phone.sharePdf).toHaveBeenCalledTimes(1));
  const [path] = phone.sharePdf.mock.calls[0];
  expect(path).toMatch(/\/A12345_checkout_[\d-]+_\d{4}\.pdf$/);
  expect(Buffer.from(await phone.files.read(path)).toString()).toContain("Coin size");

  await screen.findByText("Uploaded");
  const inspections = await inspectionsOnServer(team);
  expect(inspections).toMatchObject([
    {
      mva: "A12345",
      status: "uploaded",
      mileage: 48213,
      fuel: "3/4",
      lowTire: true,
      damages: [
        { type: "dent", x: 0.25, y: 0.75, note: "Coin size", closeUpPhotoId: expect.any(String) },
      ],
    },
  ]);
  expect(inspections[0].photos).toHaveLength(10);
  expect(inspections[0].photos.filter(({ skipped }) => skipped)).toMatchObject([{ index: 2 }]);
});

test("with no signal a check-in shows the difference, and uploads on coming back", async () => {
  const { team } = await signIn();
  signal.isOn = false;
  await finishCheckOut();
  await tap("Next car");
  await showBarcode("A12345");
  await tap("Start check-in");
  await control("Last time");
  await walkRound();
  await enter("Mileage", "48500");
  await screen.findByLabelText(/^Difference \+287/);
  await tap("Fuel 1/2", "radio");
  await tap(/^(Continue|Confirm \d)/);
  await tap(/^Finish check-/);
  await heading("Check-in complete");
  expect(await inspectionsOnServer(team)).toEqual([]);

  signal.isOn = true;
  await returnToApp();
  await tap("Close");
  await control("To upload 0");
  expect(await inspectionsOnServer(team)).toMatchObject([
    { status: "uploaded", mileage: 48500, previousMileage: 48213 },
    { status: "uploaded", mileage: 48213 },
  ]);
});

// How far a finger goes before a scroll view takes the drag.
const SCROLLS_AFTER = { android: 8, ios: 10 };

test("a zoomed photo in Detail takes a drag before the page can, and a whole one after", async () => {
  const photoMovesAfter = () => getByGestureTestId("photo-drag")["config"].minDist;
  await signIn();
  await finishCheckOut();
  await tap("Close");
  await tap(/^A12345/);
  await tap("Show Front driver corner");
  layOut();
  await waitFor(() => expect(photoMovesAfter()).toBeGreaterThan(SCROLLS_AFTER.ios));

  await doubleTapPhoto([0.5, 0.5]);
  await waitFor(() => expect(photoMovesAfter()).toBeLessThan(SCROLLS_AFTER.android));
});
