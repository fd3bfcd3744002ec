import { defineProject } from "vitest/config";

export default defineProject({
  test: {
    name: "backend",
    globalSetup: "test/support/build.ts",
    setupFiles: ["../core/test/seedProperties.ts"],
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
