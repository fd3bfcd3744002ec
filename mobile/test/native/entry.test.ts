import { expect, jest, test } from "@jest/globals";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { getItemAsync } from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";
import "@/index";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { apiUrl: "https://example.com" } } }));
jest.mock("expo-secure-store");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const [[taskName, runTask]] = jest.mocked(defineTask).mock.calls;

test("the entry file registers the app and its background task", () => {
  expect(AppRegistry.getAppKeys()).toContain("main");
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("the background task fails while the keychain is locked, and works with no screen after", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("User interaction is not allowed."));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});
