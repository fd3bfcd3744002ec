import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  schema: "src/models/tables/index.ts",
  casing: "snake_case",
});
