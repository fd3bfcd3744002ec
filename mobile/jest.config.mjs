import expoPreset from "jest-expo/jest-preset.js";

// Packages that ship only as ES modules join the ones that Expo's preset compiles.
const ES_MODULES = "image-dimensions|p-limit|p-timeout|yocto-queue";

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
  ),
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
});

export default {
  globalSetup: "<rootDir>/test/native/support/startServer.ts",
  testTimeout: 300_000,
  projects: [
    phone("ios"),
    phone("android"),
    { displayName: "Build", testMatch: ["<rootDir>/test/native/build/*.test.ts"] },
  ],
};
