import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, reachReview, signIn, startCheckOut } from "./support/journeys";
import {
  control,
  enter,
  heading,
  pressAndroidBack,
  returnToApp,
  tap,
  tapPhoto,
} from "./support/user";

test("a denied camera leads to Settings, and the MVA can still be typed", async () => {
  const { phone } = await signIn();
  phone.camera.isAllowed.mockResolvedValue(false);
  await tap("Scan MVA");
  await tap("Open Settings");
  expect(phone.camera.openSettings).toHaveBeenCalledTimes(1);

  await tap("Type MVA");
  await enter("MVA", " a123-45 ");
  await tap("Continue");
  await heading("A12345");
  await tap("Start check-out");
  await heading("1/8 Front driver corner");
  await heading("Camera access is off");
  expect(screen.queryByTestId("camera")).toBeNull();

  phone.camera.isAllowed.mockResolvedValue(true);
  await returnToApp();
  expect(await control("Take photo")).toBeEnabled();
});

test("a killed app reopens at the next step", async () => {
  const { phone } = await signIn();
  await startCheckOut();
  await tap("Take photo");
  await heading("2/8 Front");
  screen.unmount();

  launch(phone);
  await heading("2/8 Front");
  expect(await control("Retake Front driver corner")).toBeOnTheScreen();
});

test("retaking a marked photo from the list of steps asks first", async () => {
  await signIn();
  await startCheckOut();
  await tap("Take photo");
  await tap("All steps");
  await tap("Mark damage: Front driver corner");
  await tapPhoto([0.5, 0.5]);
  await heading("Mark 1");
  await tap("Close");

  await tap("All steps");
  await tap(/^1\/8 Front driver corner/);
  await tap("Retake photo");
  expect(await heading("1/8 Front driver corner")).toBeOnTheScreen();
});

test("discarding a draft from Review deletes its photos", async () => {
  const { phone, team } = await signIn();
  const folders = () => phone.files.list(`inspections/${team.locationId}`);
  await reachReview();
  expect(folders()).toHaveLength(1);
  await tap("More");
  await tap("Discard draft");
  await tap("Discard");
  await control("Scan MVA");
  await waitFor(() => expect(folders()).toEqual([]));
});

if (Platform.OS === "android") {
  test("the back gesture leaves History, but never the walk-around's camera", async () => {
    await signIn();
    await tap("See all");
    await heading("History");
    await pressAndroidBack();
    await startCheckOut();
    await pressAndroidBack();
    expect(screen.getByRole("heading", { name: "1/8 Front driver corner" })).toBeOnTheScreen();
    await tap("Close");
    expect(await screen.findByText("Draft · stopped at 1/8")).toBeOnTheScreen();
  });
}
