import { once } from "node:events";
import path from "node:path";
import { runExpo } from "../../dev/server/metro";

export const BUILT_PAGE = path.join(import.meta.dirname, "../../dev/dist");

export default async function buildPage() {
  const [exitCode] = await once(runExpo("export", "--platform", "web", "--no-minify"), "exit");
  if (exitCode !== 0) throw new Error("The dev page did not build");
}
