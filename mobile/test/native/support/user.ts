import { expect } from "@jest/globals";
import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Modal, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** The size that every measured view gets; a test photo fills it exactly. */
const BOX = { x: 0, y: 0, width: 360, height: 480 };

export const heading = (name: string | RegExp) => screen.findByRole("heading", { name });

function takesTouches({ props, parent }) {
  const pointerEvents = props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents;
  return pointerEvents !== "none" && (!parent || takesTouches(parent));
}

/** Waits until a finger could work it. */
export const control = (name: string | RegExp, role = "button") =>
  waitFor(() => {
    const sheet = screen.UNSAFE_queryByType(Modal);
    const found = (sheet ? within(sheet) : screen).getByRole(role, { name, disabled: false });
    if (!takesTouches(found)) throw new Error(`${name} takes no touches`);
    return found;
  });

export async function tap(name: string | RegExp, role = "button") {
  await userEvent.press(await control(name, role));
  // iOS is left with an invisible layer over the app when nested modals close together.
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBeLessThanOrEqual(1);
}

export const enter = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function layOut() {
  const measured = screen.root.findAll(({ type, props }) => type === "View" && props.onLayout);
  for (const view of measured)
    fireEvent(view, "layout", { persist() {}, nativeEvent: { layout: BOX } });
}

async function gesture(testId: string, events) {
  const handler = await waitFor(() => {
    layOut();
    return getByGestureTestId(testId);
  });
  await act(async () => fireGestureHandler(handler, events));
}

function touchAt([across, down]) {
  const [x, y] = [across * BOX.width, down * BOX.height];
  return { x, y, absoluteX: x, absoluteY: y };
}

const tapAt = (point) => [{ state: State.ACTIVE, ...touchAt(point) }];

/** Points are fractions of the view. */
export const tapPhoto = (point) => gesture("marker-tap", tapAt(point));

export const doubleTapPhoto = (point) => gesture("photo-double-tap", tapAt(point));

export const drag = (testId: string, from, to) =>
  gesture(testId, [
    { state: State.BEGAN, ...touchAt(from) },
    { state: State.ACTIVE, ...touchAt(from) },
    { state: State.ACTIVE, ...touchAt(to) },
    { state: State.END, ...touchAt(to) },
  ]);

export const returnToApp = () =>
  act(async () => void DeviceEventEmitter.emit("appState", "active"));

export const pressAndroidBack = () =>
  act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));

// React Native's own mock forgets its listeners.
AppState.addEventListener = (_event, listener) =>
  DeviceEventEmitter.addListener("appState", listener);
