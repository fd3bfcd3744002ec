import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createApi, createClient } from "@/services/api";
import { createStores } from "@/stores";
import { installNetworking } from "./support/networking";

/** The API on React Native's own XMLHttpRequest, with the test as the native half. */
function connect() {
  installNetworking();
  jest.useFakeTimers();
  const native = { id: 1, wantsProgress: false, abort: jest.fn() };
  NativeModules.Networking.abortRequest = native.abort;
  NativeModules.Networking.sendRequest = Platform.select({
    ios(request, announce) {
      native.wantsProgress = request.incrementalUpdates;
      announce(native.id);
    },
    android: (...args) => Object.assign(native, { id: args[2], wantsProgress: args[6] }),
  });
  const emit = (event, ...details) => DeviceEventEmitter.emit(event, [native.id, ...details]);
  return {
    native,
    emit,
    api: createApi(createClient("http://127.0.0.1", createStores(null), () => {})),
  };
}

afterEach(() => jest.useRealTimers());

test("a download goes on while the system reports progress, and ends when it stops", async () => {
  const { api, native, emit } = connect();
  const outcome = api.downloadReport("any").catch(String);
  for (let loaded = 1; loaded <= 60; loaded++) {
    await jest.advanceTimersByTimeAsync(30_000);
    if (native.wantsProgress) emit("didReceiveNetworkDataProgress", loaded, 100);
  }
  expect(native.abort).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(61_000);
  expect(await outcome).toMatch(/did not answer/);
});

test("a report that the buffers swallow at once has time to drain, but not for ever", async () => {
  const { api, native, emit } = connect();
  const upload = { photoId: "any", step: "report", sha256: "" } as const;
  const outcome = api.sendFile("any", upload, { uri: "file:///a.pdf" } as never, 3e6).catch(String);
  await jest.advanceTimersByTimeAsync(100);
  emit("didSendNetworkData", 3e6, 3e6);
  await jest.advanceTimersByTimeAsync(30 * 60_000);
  expect(native.abort).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect(await outcome).toMatch(/did not answer/);
  expect(native.abort).toHaveBeenCalled();
});
