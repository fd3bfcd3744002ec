import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";
import { z } from "zod";
import { version } from "./package.json";

const APP_ID = "app.onceover";
const BRAND_COLOR = "#2563EB";

// Android's default of 6 MB is shared by unsent inspections and every location's cached lists.
const ANDROID_STORAGE_MB = 200;

const CAMERA_WITHOUT_SOUND = {
  cameraPermission: "Onceover uses the camera to scan a car's barcode and photograph the car.",
  microphonePermission: false,
};

// Expo's commands set "development" for a debug build, the only kind that may use plain HTTP.
const protocol = process.env.NODE_ENV === "development" ? /^https?$/ : /^https$/;
const API_URL_RULE = "Set API_URL in mobile/.env to the server's https:// address";

function readApiUrl(): string | undefined {
  const { success, data } = z.url({ protocol }).optional().safeParse(process.env.API_URL);
  if (!success) throw new Error(API_URL_RULE);
  return data?.replace(/\/+$/, "");
}

/** The JavaScript bundles hold no address, so only a native project must have one. */
const withRequiredApiUrl: ConfigPlugin = (config) => {
  function insist<Project>(project: Project) {
    if (!config.extra?.apiUrl) throw new Error(API_URL_RULE);
    return project;
  }
  return withAndroidManifest(withInfoPlist(config, insist), insist);
};

const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (project) => ({
    ...project,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ANDROID_STORAGE_MB),
    ),
  }));

const config: ExpoConfig = {
  name: "Onceover",
  slug: "onceover",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  extra: { apiUrl: readApiUrl() },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // A backup holds the photos, so it must also hold the records that they belong to.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    // Android's backup stops at 25 MB, which the photos of a few cars fill.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
    },
  },
  plugins: [
    "expo-background-task",
    // iOS 27 stops an app at launch unless it has a scene manifest.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],

    ["expo-camera", { ...CAMERA_WITHOUT_SOUND, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        ...CAMERA_WITHOUT_SOUND,
        photosPermission: "Onceover opens your photos so that you can choose your company's logo.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#F9FAFB",
        dark: { backgroundColor: "#0F172A" },
      },
    ],
  ],
};

export default withRequiredApiUrl(withLargerStorage(config));
