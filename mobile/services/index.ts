import type { Device } from "@/device/types";
import { createStores } from "@/stores";
import { createAccount } from "./account";
import { createApi, createClient } from "./api";
import { createFleet } from "./fleet";
import { createHistory } from "./history";
import { createStorageCleanup } from "./storageCleanup";
import { createLogos } from "./logos";
import { singleFlight } from "./singleFlight";
import { createImageSources } from "./photos/sources";
import { createReferencePhotos } from "./referencePhotos";
import { createReports } from "./report";
import { createUploads } from "./uploads";
import { createWalkAround } from "./walkAround";

export type Services = ReturnType<typeof createServices>;

export function createServices(device: Device) {
  const stores = createStores(device.storage);
  const { log } = stores;
  const api = createApi(
    createClient(
      device.apiUrl,
      stores,
      (code) => void followUp(code).catch(log.failed("Checking access")),
    ),
  );
  const context = { device, stores, api, log };

  const logos = createLogos(context);
  const fleet = createFleet(context);
  const referencePhotos = createReferencePhotos(context, fleet);
  const storageCleanup = createStorageCleanup(context, { logos, referencePhotos });
  const account = createAccount(context, { storageCleanup, logos });
  const history = createHistory(context);
  const reports = createReports(context);
  const walkAround = createWalkAround(context, fleet);
  const uploads = createUploads(context, { account, fleet, history, reports });
  const imageSources = createImageSources(context);

  async function followUp(problemCode: string): Promise<void> {
    if (problemCode === "unauthenticated") await account.lapse();
    // This is how a phone first hears that its user was removed from a team.
    if (problemCode === "not_found" || problemCode === "forbidden") await account.refresh();
  }

  let isOpen = false;

  /** Reads what the phone has stored. Nothing may be written until this has succeeded. */
  const open = singleFlight(async () => {
    if (isOpen) return;
    const [token] = await Promise.all([device.keychain.readToken(), stores.load()]);
    // The app may have ended between saving a record and removing its draft.
    for (const { id } of stores.drafts.all()) {
      if (stores.unsent.get(id) ?? stores.cached.get(id)) await stores.drafts.removeAfter(id);
    }
    // No tidying up may keep the app shut on a full disk.
    await fleet.resetBrokenSyncs().catch(log.failed("Resetting unreadable cars"));
    // A token alone outlived the app in the iOS keychain; a user alone is a sign-out cut short.
    const { user } = stores.session.getState();
    if (user && token) stores.runtime.setState({ token });
    else if (user) await account.clearSession().catch(log.failed("Clearing the last session"));
    isOpen = true;
  });

  async function refresh() {
    await account.refresh().catch(log.failed("Refreshing the account"));
    const drafts = stores.drafts.all().filter(({ locationId }) => stores.hasAccessTo(locationId));
    const { locations } = stores.session.getState();
    await Promise.all([
      ...drafts.map((draft) =>
        walkAround.confirmPrevious(draft).catch(log.failed("Confirming a car's history")),
      ),
      ...locations.map(({ id }) => fleet.refresh(id).catch(log.failed("Refreshing the cars"))),
    ]);
  }

  /** In this order, so that no trim takes the last copy of what the server has lost. */
  async function checkFiles() {
    await uploads.checkSent().catch(log.failed("Checking uploaded inspections"));
    await storageCleanup.trimUploadedFiles().catch(log.failed("Trimming uploaded files"));
  }

  /**
   * Sends what waits and fetches what changed. Whatever fails is left for the next sync. A quick
   * one does not look through the phone's files.
   */
  async function sync({ isQuick = false } = {}) {
    await open();
    await account.sendSignOuts();
    if (!stores.runtime.getState().token) return;
    void uploads.sendDue();
    await refresh();
    if (!isQuick) await checkFiles();
    await uploads.sendDue();
    await referencePhotos.fetchAhead().catch(log.failed("Fetching photos ahead"));
  }

  return {
    ...context,
    account,
    fleet,
    history,
    imageSources,
    logos,
    referencePhotos,
    reports,
    uploads,
    walkAround,
    open,
    refresh,
    sync,
  };
}

const servicesByDevice = new WeakMap<Device, Services>();

/** One set for each device, so that the screens and the background task share one queue. */
export function servicesFor(device: Device): Services {
  const services = servicesByDevice.get(device) ?? createServices(device);
  servicesByDevice.set(device, services);
  return services;
}
