import { describe, expect, test } from "vitest";
import { keptWorkText } from "@/locales/accessWording";
import { isVisibleTo } from "@/services/uploads";
import { bearer, hire, ok, openStore } from "../../../backend/test/support";
import {
  createPhone,
  inspect,
  inspectAndUpload,
  isFile,
  isRecord,
  latest,
  locationOf,
  shoot,
  signInOn,
  start,
} from "../support";
import {
  createGate,
  eventually,
  fetchHistory,
  filesOf,
  historyRows,
  holdUp,
  messageOf,
  onServer,
  photoFilesOf,
  sharedReport,
  signedOut,
  suiteWorld,
  unsentIds,
} from "./suite";

const { server, network, phoneOf } = await suiteWorld();

/** An employee's phone that holds an uploaded inspection, an unsent one and a draft. */
async function midShift() {
  const store = await openStore(server);
  const employee = await hire(server, store);
  const phone = await phoneOf(employee);
  const uploaded = await inspectAndUpload(phone, { mva: "SENT1" });
  await fetchHistory(phone);
  const unsent = await inspect(phone);
  const draft = await start(phone, "B77777");
  await shoot(phone, draft, "front");
  await eventually(() => expect(latest(phone, draft).previousMileageOffline).toBe(false));
  await phone.app.account.refresh();
  const remove = () => ok(store.manager.delete(`/locations/${store.id}/members/${employee.id}`));
  return { store, employee, phone, uploaded, unsent, draft, remove };
}

const visibleUnsent = ({ app: { stores } }) =>
  stores.unsent.all().filter(isVisibleTo(stores.session.getState()));

function expectOnlyUnsentWorkLeft({ store, phone, uploaded, unsent, draft }, keptFiles = []) {
  expect([...phone.disk.values.keys()].filter((key) => key.includes(store.id))).toEqual([]);
  expect([...phone.disk.values.values()].join()).not.toContain(uploaded.mva);
  expect(filesOf(phone, uploaded)).toEqual(keptFiles);

  expect(unsentIds(phone)).toEqual([unsent.id]);
  expect(filesOf(phone, unsent)).toEqual(expect.arrayContaining(photoFilesOf(unsent)));
  expect(filesOf(phone, draft)).toEqual(photoFilesOf(latest(phone, draft)));
}

const ENDINGS = {
  "signing out": ({ phone }) => phone.app.account.signOut(),
  "deleting the account": ({ phone }) => phone.app.account.deleteAccount(),
  async "signing out with no signal"({ phone }) {
    phone.goOffline();
    await phone.app.account.signOut();
  },
  async "a sign-out that the app is killed in"({ phone }) {
    const wiping = holdUp(phone.hardware.storage, "removeItem");
    void phone.app.account.signOut();
    await wiping.reached;
    const restarting = phone.restart();
    wiping.open();
    await restarting;
  },
  async "a lapsed session"({ phone }) {
    phone.interfere("lapsedSession");
    await phone.app.uploads.flush();
    await signedOut(phone);
  },
  async "removal from the team"({ phone, remove }) {
    await remove();
    await phone.app.uploads.flush();
    await eventually(() => expect(locationOf(phone)).toBeUndefined());
  },
};

test.for(Object.keys(ENDINGS))(
  "%s wipes all but unsent work, which a teammate then sends in the inspector's name",
  async (ending) => {
    const shift = await midShift();
    const { store, employee, phone, uploaded, unsent } = shift;
    // A restore from backup makes sessions lapse, and the server may then lack these.
    const keptFiles = ending === "a lapsed session" ? filesOf(phone, uploaded) : [];
    await ENDINGS[ending](shift);
    expectOnlyUnsentWorkLeft(shift, keptFiles);

    phone.goOnline();
    await phone.app.account.signOut();
    await phone.restart();
    await signInOn(phone, server, store.manager);
    await phone.app.sync();
    expect(await onServer(store, unsent)).toMatchObject({
      status: "uploaded",
      createdBy: employee.id,
      inspectorName: "Jo Okafor",
      sentBy: store.manager.id,
    });
  },
);

test("a removed member can share their own unsent work, but finish no draft", async () => {
  const { phone, unsent, draft, remove } = await midShift();
  await remove();
  await phone.app.sync();

  expect(visibleUnsent(phone)).toMatchObject([{ record: unsent }]);
  expect(await sharedReport(phone, unsent)).toContain("Bayline Rentals");
  expect(await messageOf(phone.app.walkAround.finish(draft.id))).toMatch(/no longer on/);
});

test("someone from another store sees none of it, and sends none of it", async () => {
  const shift = await midShift();
  const { phone } = shift;
  await phone.app.account.signOut();
  await signInOn(phone, server, (await openStore(server)).manager);
  phone.calls = [];
  await phone.app.sync();

  expect([visibleUnsent(phone), historyRows(phone)]).toEqual([[], []]);
  expect(phone.calls.filter((call) => isRecord(call) || isFile(call))).toEqual([]);
  expectOnlyUnsentWorkLeft(shift);
});

test("answers that arrive after sign-out leave nothing on the phone", async () => {
  const shift = await midShift();
  const { phone } = shift;
  const answers = createGate();
  let held = 0;
  phone.interfere({ holdReply: () => (held++, answers.pass()) });
  const underWay = Promise.allSettled([fetchHistory(phone), phone.app.sync()]);
  await eventually(() => expect(held).toBeGreaterThanOrEqual(3));

  await phone.app.account.signOut();
  answers.open();
  await underWay;
  expectOnlyUnsentWorkLeft(shift);
  expect(phone.app.stores.session.getState().user).toBeNull();
});

describe("a session", () => {
  test("takes its retries with it when it ends", async () => {
    const { store, phone, unsent } = await midShift();
    const firstTry = createGate();
    const signOut = createGate();
    phone.outcomeOf = (call) =>
      (isRecord(call) ? firstTry : signOut).pass().then(() => "lostRequest");
    const flushing = phone.app.uploads.flush();
    await firstTry.reached;
    await phone.app.account.signOut();
    await signOut.reached;

    phone.goOnline();
    firstTry.open();
    await flushing;
    expect(await onServer(store, unsent)).toMatchObject({ code: "not_found" });
  });

  test("starts with the user's locations known, so that a member lands on Home", async () => {
    const { id, manager } = await openStore(server);
    const phone = await createPhone(network);
    const seen = [];
    phone.app.stores.runtime.subscribe(({ token }) => token && seen.push(locationOf(phone)?.id));

    await signInOn(phone, server, manager);
    expect(new Set(seen)).toEqual(new Set([id]));
  });

  test("is ended on the server too by signing out", async () => {
    const { phone } = await midShift();
    const token = await phone.hardware.keychain.readToken();
    await phone.app.account.signOut();

    expect(await phone.hardware.keychain.readToken()).toBeNull();
    await eventually(async () =>
      expect((await server.stranger.get("/me", bearer(token))).status).toBe(401),
    );
  });

  test("signed out with no signal is ended at the next sync, and its token is not kept", async () => {
    const { phone } = await midShift();
    const token = await phone.hardware.keychain.readToken();
    const status = async () => (await server.stranger.get("/me", bearer(token))).status;
    phone.goOffline();
    await phone.app.account.signOut();
    await phone.restart();
    expect(JSON.stringify([...phone.disk.values])).not.toContain(token);
    expect(await status()).toBe(200);

    phone.goOnline();
    await phone.app.sync();
    expect(await status()).toBe(401);
    expect(phone.app.stores.signOuts.all()).toEqual([]);
  });

  test("that lapses says what is kept, until someone signs in, who inherits nothing", async () => {
    const shift = await midShift();
    const { phone } = shift;
    const lapsed = () => phone.app.stores.session.getState().lapsed;
    await ENDINGS["a lapsed session"](shift);
    await eventually(() => expect(lapsed()).not.toBeNull());
    await phone.restart();
    expect(keptWorkText(lapsed())).toMatch(
      /^1 inspection is not uploaded yet. 1 draft is not finished. They are kept/,
    );

    phone.goOnline();
    await signInOn(phone, server, (await openStore(server)).manager);
    expect(lapsed()).toBeNull();
    expectOnlyUnsentWorkLeft(shift);
  });

  test("is not ended by the slow sign-out before it", async () => {
    const { store, phone } = await midShift();
    const { images } = phone.hardware;
    const { clearCache } = images;
    const wiping = holdUp(images, "clearCache");
    const signingOut = phone.app.account.signOut();
    await wiping.reached;
    images.clearCache = clearCache;

    const { api } = phone.app;
    const { verifyCode } = api;
    api.verifyCode = (...attempt) =>
      verifyCode(...attempt).finally(() => setTimeout(wiping.open, 300));
    await Promise.all([signingOut, signInOn(phone, server, store.manager)]);
    expect(locationOf(phone)?.id).toBe(store.id);
  });

  test("outlasts a keychain that is locked for a while", async () => {
    const { phone } = await midShift();
    const { readToken } = phone.hardware.keychain;
    phone.hardware.keychain.readToken = () => Promise.reject(new Error("The keychain is locked"));
    await expect(phone.restart()).rejects.toThrow("locked");

    phone.hardware.keychain.readToken = readToken;
    await phone.app.sync();
    expect(historyRows(phone)).toMatchObject([{ status: "uploaded" }, { status: "uploaded" }]);
  });
});
