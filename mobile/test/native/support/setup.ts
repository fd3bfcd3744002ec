import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { abandonRequests, answerRequests, installNetworking, signal } from "./networking";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Expo's own mock gives no id.
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

// Cached queries are dropped after five minutes, which Jest must not wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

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
