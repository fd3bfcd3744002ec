import { expect, test } from "@jest/globals";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createElement } from "react";
import { Modal, Platform } from "react-native";
import { camera } from "@/device/camera";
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
  expect(await screen.findByLabelText("MVA")).toHaveProp("autoFocus", false);
  fireEvent(screen.UNSAFE_getByType(Modal), "show");
  await waitFor(() => expect(screen.getByLabelText("MVA")).toHaveProp("autoFocus", true));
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

test("only Android is given a picture size", () => {
  render(createElement(camera.Preview));
  const { pictureSize } = screen.UNSAFE_getByType(CameraView).props;
  expect(pictureSize).toBe(Platform.OS === "android" ? "2592x1944" : undefined);
});

test("taps that a busy phone delivers late count by when they were made", async () => {
  const shootAt = async (timestamp) =>
    fireEvent.press(await control("Take photo"), {
      nativeEvent: { pageX: 200, pageY: 700, timestamp },
    });
  const { phone } = await signIn();
  await startCheckOut();
  await shootAt(1000);
  await heading("2/8 Front");
  await shootAt(1400);
  expect(phone.camera.takePictureAsync).toHaveBeenCalledTimes(1);
  await shootAt(1700);
  await heading("3/8 Passenger side");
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
  await tap("Dent", "radio");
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
