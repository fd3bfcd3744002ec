import path from "node:path";
import { defineProject } from "vitest/config";

export default defineProject({
  resolve: { alias: { "@": path.join(import.meta.dirname, "../mobile") } },
  test: {
    name: "dev",
    setupFiles: ["../core/test/seedProperties.ts"],
    testTimeout: 240_000,
    hookTimeout: 120_000,
  },
});
