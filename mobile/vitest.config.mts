import { defineProject } from "vitest/config";

export default defineProject({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    name: "mobile",
    include: ["test/services/**/*.test.ts"],
    setupFiles: ["../core/test/seedProperties.ts"],
    maxConcurrency: 10,
    // Loading the server anew for each file would take longer than its tests.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
