import { afterAll, afterEach, beforeEach, expect, jest } from "@jest/globals";
import { configure } from "@testing-library/react-native";
import { abandonRequests, answerRequests, installNetworking, signal } from "./networking";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Expo's own mock gives no id.
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

// Jest must not wait for cached queries to expire, nor for abandoned requests to time out.
// Testing Library would take a spy on `setTimeout` for fake timers.
const startTimer = setTimeout;
const timers = [];
globalThis.setTimeout = (...call) => {
  timers.push(startTimer(...call));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

installNetworking();
configure({ asyncUtilTimeout: 60_000 });

const errors = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

beforeEach(() => {
  answerRequests();
  signal.isOn = true;
  for (const spy of errors) spy.mockClear();
  // A real server answers in its own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  abandonRequests();
  expect(errors.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
