import { beforeAll, describe, expect, test } from "@jest/globals";
import { execFile } from "node:child_process";
import { promisify } from "node:util";

const API_URL = "https://inspections.example.com";

/** What `expo prebuild` would write, worked out by the real config plugins. */
async function evaluateConfig(settings, type = "introspect") {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--json", "--type", type],
    { env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", ...settings } },
  );
  return JSON.parse(stdout);
}

let config;
beforeAll(async () => {
  config = await evaluateConfig({ API_URL: `${API_URL}/` });
});

describe("Info.plist", () => {
  const plist = () => config._internal.modResults.ios.infoPlist;

  test("explains the camera and the photo library, and asks for no microphone or location", () => {
    // The development client adds the local network's text, and removes it from a release.
    const { NSLocalNetworkUsageDescription, ...entries } = plist();
    const reasons = Object.entries(entries).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("barcode"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("logo"),
    });
  });

  test("has the scene manifest without which iOS 27 stops an app at launch", () => {
    expect(plist().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  test("lets uploads run in the background", () => {
    expect(plist().UIBackgroundModes).toContain("processing");
    expect(plist().BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
  });

  test("follows the phone's theme, stays upright and backs up records with their photos", () => {
    expect(plist()).toMatchObject({
      CFBundleDisplayName: "Onceover",
      UIUserInterfaceStyle: "Automatic",
      RCTAsyncStorageExcludeFromBackup: false,
    });
    expect(plist().UISupportedInterfaceOrientations.join()).not.toContain("Landscape");
  });
});

describe("the Android project", () => {
  const android = () => config._internal.modResults.android;

  test("asks for the camera, and for no microphone, location or storage", () => {
    const asked = android()
      .manifest.manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(asked.sort()).toEqual(["CAMERA", "INTERNET", "VIBRATE"]);
  });

  test("stays upright and out of backups", () => {
    const [application] = android().manifest.manifest.application;
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(application.activity[0].$["android:screenOrientation"]).toBe("portrait");
  });

  test("raises the storage limit", () => {
    expect(android().gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });
});

describe("API_URL", () => {
  test("reaches the app without a trailing slash", () => {
    expect(config.extra.apiUrl).toBe(API_URL);
  });

  test("is needed for a native project, but not for the bundles", async () => {
    await expect(evaluateConfig({})).rejects.toThrow("Set API_URL");
    expect((await evaluateConfig({}, "public")).extra).toEqual({});
  });

  test("may be plain HTTP in a debug build alone", async () => {
    const plain = { API_URL: "http://localhost:3000" };
    const release = evaluateConfig({ ...plain, NODE_ENV: "production" }, "public");
    await expect(release).rejects.toThrow("Set API_URL");
    const debug = await evaluateConfig({ ...plain, NODE_ENV: "development" }, "public");
    expect(debug.extra.apiUrl).toBe(plain.API_URL);
  });
});
