// Nothing here depends on a test runner, so browser tests and benchmarks use it too.
export * from "./client";
export * from "./database";
export * from "./people";
export * from "./records";
export * from "./server";
