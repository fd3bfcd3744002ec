import { randomUUID } from "node:crypto";
import type { Device } from "@/device/types";
import { createServices, type Services } from "@/services";
import { newPdf, sha256 } from "../../../backend/test/support";
import { recognized } from "../../../core/test/support/recognized";
import { createDisk, type Disk } from "./disk";
import type { Call, Outcome, Link, Network } from "./network";
import { createImages, wordsOn } from "./pictures";

/** Without its fonts, and with the characters beyond ASCII as they read. */
const readable = (html: string) =>
  html
    .replace(/<style>.*?<\/style>/s, "")
    .replace(/&#(\d{3,});/g, (_, code) => String.fromCodePoint(Number(code)));

function createHardware(disk: Disk, shared: { path: string; bytes: Buffer }[]) {
  let token: string | null = null;
  return {
    storage: disk.storage,
    files: disk.files,
    images: createImages(disk),
    keychain: {
      readToken: async () => token,
      saveToken: async (saved: string) => void (token = saved),
      deleteToken: async () => void (token = null),
    },
    crypto: { randomId: () => randomUUID(), sha256: async (bytes: Buffer) => sha256(bytes) },
    picker: { chooseImage: async () => null },
    recognizeText: async (uri: string) => recognized(wordsOn(disk.bytesAt(uri))),
    // No two prints give the same bytes, as on a phone. The browser tests make real PDFs.
    printToPdf: async (html: string) =>
      disk.temporary(Buffer.from(`${newPdf()}${readable(html)}\n%%EOF\n`)),
    sharePdf: async (path: string) =>
      void shared.push({ path, bytes: await disk.files.read(path) }),
  };
}

/** The same hardware for one run of the app. Once that is killed, no call ever comes back. */
const whileAlive = (hardware: object, isAlive: () => boolean) =>
  Object.fromEntries(
    Object.entries(hardware).map(([name, part]) => [
      name,
      typeof part === "function"
        ? (...args) => (isAlive() ? hardware[name](...args) : new Promise(() => {}))
        : whileAlive(part, isAlive),
    ]),
  );

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The app's real stores and services, on hardware that a test can tamper with. */
export async function createPhone(network: Network, disk = createDisk()) {
  const shared = [];
  const hardware = createHardware(disk, shared);
  let announceKill = () => {};

  const phone = {
    disk,
    hardware,
    shared,
    app: null as Services,
    link: null as Link,
    /** Resolves when this run of the app is killed, as its own promises then never do. */
    killed: null as Promise<void>,
    /** Every request so far, delivered or not. */
    calls: [] as Call[],
    outcomeOf: ((_call) => "delivered") as Link["fateOf"],

    /** From now on, the requests that match have this outcome and all others are delivered. */
    interfere(outcome: Outcome, matches = (_call: Call) => true) {
      phone.outcomeOf = (call) => (matches(call) ? outcome : "delivered");
    },
    goOffline: () => phone.interfere("lostRequest"),
    goOnline: () => phone.interfere("delivered"),

    /** Kills the app wherever it is, and opens it again over the same disk. */
    async restart() {
      const isAlive = () => phone.link === link;
      const link: Link = {
        bytesMoved: 0,
        outcomeOf(call) {
          if (!isAlive()) return "lostRequest";
          phone.calls.push(call);
          return phone.outcomeOf(call);
        },
      };
      phone.link = link;
      announceKill();
      phone.killed = new Promise((resolve) => (announceKill = resolve));
      const device = { ...whileAlive(hardware, isAlive), apiUrl: network.connect(link) };
      phone.app = createServices(device as Device);
      await phone.app.open();
    },
  };
  await phone.restart();
  return phone;
}
