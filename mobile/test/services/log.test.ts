import { expect, test } from "vitest";
import { diagnosticsText } from "@/services/diagnostics";
import { MAX_LOG_ENTRIES } from "@/stores/log";
import { pin, shoot, start } from "../support";
import { suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

const diagnostics = (phone) => diagnosticsText(phone.app, "ios 26");

test("a failure that no screen shows is in the diagnostics, also after a restart", async () => {
  const { phone } = await newStore();
  phone.interfere(502);
  await phone.app.refresh();
  await phone.app.refresh();
  await phone.restart();

  expect(diagnostics(phone)).toContain("Refreshing the cars (2×)");
});

test("the log holds no token, code or note", async () => {
  const { phone } = await newStore();
  const draft = await start(phone);
  const note = "Renter hit the gate";
  await pin(phone, draft, (await shoot(phone, draft, "front")).id, { note });
  const { token } = phone.app.stores.runtime.getState();
  const secrets = [token, "482913", "482 913", "K7MQXP2A", note];
  for (const secret of secrets) {
    phone.app.log.add("Printing", new Error("It failed", { cause: new Error(`Bad ${secret}`) }));
  }
  await phone.disk.storage.setItem("draft:cut-off", "Renter hit the gate");
  await phone.restart();

  expect(diagnostics(phone)).toMatch(/It failed, caused by Error: Bad ….*Reading a stored draft/s);
  for (const secret of [...secrets, "Renter"]) {
    expect(diagnostics(phone) + phone.disk.values.get("log")).not.toContain(secret);
  }
});

test("the log keeps the newest failures, and goes on in memory on a full disk", async () => {
  const { phone } = await newStore();
  phone.disk.isFullFor = () => true;
  for (let index = 0; index < 2 * MAX_LOG_ENTRIES; index++)
    phone.app.log.add(`Task ${index}`, "no");

  const tasks = diagnostics(phone).match(/Task \d+/g);
  expect(tasks).toHaveLength(MAX_LOG_ENTRIES);
  expect(tasks.at(-1)).toBe(`Task ${2 * MAX_LOG_ENTRIES - 1}`);
});
