import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { buildInspection, ok, runSql, sendInspection } from "../support";
import { createScratchDatabase } from "../support/database";
import { deploy, expectRecovery, expectWhole, midShift } from "./shift";

const BACKEND = path.resolve(import.meta.dirname, "../..");
const MANUAL = fs.readFileSync(`${BACKEND}/../docs/deploy.md`, "utf8");
const [BACKUP, RESTORE] = [
  ...MANUAL.split("## Backup and restore")[1].matchAll(/```sh\n(.*?)```/gs),
].map(([, commands]) => commands);

/** A server's working directory, whose settings are only in `.env` and whose `media` is a link. */
async function checkout() {
  const deployment = await deploy();
  const root = `${deployment.mediaDirectory}-checkout`;
  for (const folder of [root, deployment.mediaDirectory]) fs.mkdirSync(folder);
  fs.symlinkSync(BACKEND, `${root}/backend`);
  fs.symlinkSync(deployment.mediaDirectory, `${root}/media`);
  const setDatabase = (url) =>
    fs.writeFileSync(
      `${root}/.env`,
      `MAIL_FROM=Onceover <support@example.com>\nDATABASE_URL=${url}\n`,
    );
  setDatabase(deployment.databaseUrl);

  return {
    ...deployment,
    root,
    setDatabase,
    run: (commands) =>
      promisify(execFile)("sh", ["-ec", commands], { cwd: root, env: { PATH: process.env.PATH } }),
    backups: () => (fs.existsSync(`${root}/backups`) ? fs.readdirSync(`${root}/backups`) : []),
    async useEmptyDatabase() {
      const { url, drop } = await createScratchDatabase();
      onTestFinished(drop);
      setDatabase(url);
      return url;
    },
  };
}

test("the manual's commands back up a busy server privately, and restore it whole", async () => {
  const { root, run, backups, startServer, mediaDirectory, useEmptyDatabase } = await checkout();
  const server = await startServer();
  const { store, manager, ...shift } = await midShift(server);

  let isBackingUp = true;
  const backingUp = run(BACKUP).finally(() => (isBackingUp = false));
  const meanwhile = [];
  while (isBackingUp) {
    meanwhile.push(await buildInspection(store, { mva: `CAR${meanwhile.length}` }));
    await sendInspection(manager, meanwhile.at(-1));
  }
  await backingUp;
  const modeOf = (name) => fs.statSync(`${root}/backups/${backups()[0]}/${name}`).mode & 0o777;
  expect([".", "onceover.dump", "media.tar"].map(modeOf)).toEqual([0o700, 0o600, 0o600]);

  await server.stop("SIGTERM");
  await expect(run(RESTORE)).rejects.toThrow("Nothing was restored");
  fs.rmSync(`${mediaDirectory}/inspections`, { recursive: true });
  const DATABASE_URL = await useEmptyDatabase();
  await run(RESTORE);

  const reader = (await startServer({ DATABASE_URL })).as(manager);
  const { items } = await ok(reader.get("/inspections?limit=200"));
  const uploadedIds = items.flatMap(({ id, status }) => (status === "uploaded" ? id : []));
  await expectWhole(reader, ...meanwhile.filter(({ record }) => uploadedIds.includes(record.id)));
  await expectRecovery(reader, shift);
});

test("a backup or a restore that would not be whole fails, and leaves nothing", async () => {
  const { root, run, backups, setDatabase, useEmptyDatabase, ...deployment } = await checkout();
  await deployment.startServer();

  setDatabase("");
  await expect(run(BACKUP)).rejects.toThrow("DATABASE_URL is not set");
  setDatabase(`${deployment.databaseUrl}_misspelt`);
  await expect(run(BACKUP)).rejects.toThrow("does not exist");
  const emptyUrl = await useEmptyDatabase();
  await expect(run(BACKUP)).rejects.toThrow("holds no Onceover tables");
  expect(backups()).toEqual([]);

  setDatabase(deployment.databaseUrl);
  fs.rmdirSync(`${root}/media/scratch`);
  await expect(run(BACKUP)).rejects.toThrow("Is its disk mounted?");
  fs.mkdirSync(`${root}/media/scratch`);
  await run(BACKUP);

  setDatabase(emptyUrl);
  fs.truncateSync(`${root}/backups/${backups()[0]}/media.tar`, 512);
  await expect(run(RESTORE)).rejects.toThrow("damaged");
  expect(await runSql(emptyUrl, "select from pg_tables where tablename = 'users'")).toEqual([]);
});
