import { compareMileage, newestFirst, takenPhotos } from "@onceover/core";
import { afterAll, expect, vi } from "vitest";
import { errorMessage } from "@/services/errors";
import { listItems } from "@/services/history";
import { folderOf, photoPaths } from "@/services/paths";
import { locationOf, startWorld, type Phone } from "../support";

export async function suiteWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = await startWorld(options);
  afterAll(world[Symbol.asyncDispose]);
  return world;
}

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 60_000 });

export const never = () => new Promise<never>(() => {});

/** Holds up whoever passes it, until it is opened. */
export function createGate() {
  let open, arrive;
  const opened = new Promise((resolve) => (open = resolve));
  const reached = new Promise((resolve) => (arrive = resolve));
  function pass() {
    arrive();
    return opened;
  }
  return { open, reached, pass };
}

/** Puts a gate before one call of the phone's hardware. */
export function holdUp(part, name) {
  const [gate, work] = [createGate(), part[name]];
  part[name] = (...args) => gate.pass().then(() => work(...args));
  return gate;
}

/** The words that a screen shows when this work fails. */
export const messageOf = (work: Promise<unknown>) => work.then(() => "It succeeded", errorMessage);

export const unsentIds = ({ app }: Phone) => Object.keys(app.stores.unsent.getState());

export const filesOf = ({ disk }: Phone, inspection) => disk.pathsUnder(folderOf(inspection));

/** The files that a record's photos need, and no others. */
export const photoFilesOf = (record) =>
  takenPhotos(record.photos)
    .map(({ id }) => photoPaths(record, id))
    .flatMap(({ stamped, small }) => [stamped, small])
    .sort();

export const figuresOf = (record) => compareMileage(record, record.completedAt);

/** The rows of History, from what the phone holds and what it has fetched. */
export const historyRows = (phone: Phone, filter = {}, fetched = []) =>
  listItems(phone.app.stores, { locationId: locationOf(phone).id, ...filter }, fetched).sort(
    newestFirst,
  );

export const fetchHistory = (phone: Phone, filter = {}, start = null) =>
  phone.app.history.fetchPage({ locationId: locationOf(phone).id, ...filter }, start);

export async function sharedReport(phone: Phone, record) {
  await phone.app.reports.share(record);
  return phone.shared.at(-1).bytes.toString();
}

export const onServer = async (store, { id }) =>
  (await store.manager.get(`/inspections/${id}`)).body;

export const signedOut = ({ app }: Phone) =>
  eventually(() => expect(app.stores.session.getState().user).toBeNull());
