import type { Location, User } from "@onceover/core";
import pLimit from "p-limit";
import { SIGNED_OUT } from "@/stores/session";
import type { Context } from "../context";
import type { StorageCleanup } from "../storageCleanup";
import type { Logos } from "../logos";
import { countKeptWork } from "./keptWork";
import { noticesOf, withLocations, withoutNotice } from "./ownLocations";
import { createSignOuts } from "./signOuts";

// A restore from backup makes sessions lapse, and these files may then be the last copies.
const KEEP_UPLOADED = { keepsUploadedFiles: true };

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in on this phone, and where they work. */
export function createAccount(
  context: Context,
  { storageCleanup, logos }: { storageCleanup: StorageCleanup; logos: Logos },
) {
  const { device, stores, api, log } = context;
  const { session, runtime } = stores;
  const signOuts = createSignOuts(context);
  // A slow refresh must not undo a newer change.
  const serially = pLimit(1);
  // Nor may a slow sign-out end the next session.
  const afterEarlierWipes = pLimit(1);

  const applyLocations = (locations: Location[]) =>
    session.update(withLocations(session.getState(), locations));

  // Here and in `clearSession` the wipe comes before the last write, so one that is cut short is redone.
  async function applyUser(user: User) {
    await session.update({ user });
    const { locations } = session.getState();
    const stillOwn = locations.filter(({ id }) => user.locationIds.includes(id));
    if (stillOwn.length === locations.length) return;
    try {
      await storageCleanup.wipeOtherLocations();
    } finally {
      await applyLocations(stillOwn);
    }
  }

  /** Asks the server whether the session stands, and for which locations. */
  const check = () =>
    serially(async () => {
      if (runtime.getState().token) await applyUser(await api.me());
    });

  const refresh = () =>
    serially(async () => {
      const { token } = runtime.getState();
      if (!token) return;
      const user = await api.me();
      await applyUser(user);
      if (user.locationIds.length === 0) return;
      await applyLocations(await api.ownLocations(token));
      await logos.refresh();
    });

  /** Ends the session on this phone. Drafts and unsent inspections stay. */
  function clearSession(wipe = { keepsUploadedFiles: false }) {
    runtime.setState({ token: null });
    return afterEarlierWipes(async () => {
      try {
        await Promise.all([device.keychain.deleteToken(), storageCleanup.wipeOtherLocations(wipe)]);
      } finally {
        await session.update(SIGNED_OUT);
      }
    });
  }

  return {
    check,
    refresh,
    clearSession,
    sendSignOuts: signOuts.sendAll,

    async signIn(email: string, code: string) {
      const { token, user, removedFrom } = await api.verifyCode(email, code);
      // The code is spent, so no tidying up and no fetch may fail the sign-in.
      await clearSession(KEEP_UPLOADED).catch(log.failed("Clearing the last session"));
      const isMember = user.locationIds.length > 0;
      const locations =
        (isMember && (await api.ownLocations(token).catch(log.failed("Fetching locations")))) || [];
      const notices = noticesOf("lost", removedFrom ? [removedFrom] : []);
      await session.update({ user, locations, notices, chosenLocationId: user.currentLocationId });
      await device.keychain.saveToken(token);
      runtime.setState({ token });
      // After a restore, someone who joined lately is on no team until they are invited again.
      await storageCleanup
        .wipeOtherLocations({ keepsUploadedFiles: !isMember })
        .catch(log.failed("Wiping other locations"));
    },

    async signOut() {
      const { token } = runtime.getState();
      const tokenHash = token && (await signOuts.add(token));
      // Sent afterwards, because clearing the session cancels every request.
      await clearSession().finally(() => tokenHash && void signOuts.send(tokenHash));
    },

    /** The server no longer knows this session. Sign-in says so, and what is kept. */
    async lapse() {
      const lapsed = countKeptWork(session.getState(), stores.drafts.all(), stores.unsent.all());
      await clearSession(KEEP_UPLOADED);
      await session.update({ lapsed });
    },

    async deleteAccount() {
      await api.deleteAccount();
      await clearSession();
    },

    rename: (displayName: string) =>
      serially(async () => applyUser(await api.changeProfile({ displayName }))),

    join: (code: string) => serially(async () => applyUser(await api.redeemInvite(code))),

    dismissNotice: (locationId: string) =>
      session.update(withoutNotice(session.getState(), locationId)),

    async switchLocation(locationId: string) {
      await session.update({
        ...withoutNotice(session.getState(), locationId),
        chosenLocationId: locationId,
      });
      // The server's copy is only the default for the next sign-in.
      api
        .changeProfile({ currentLocationId: locationId })
        .catch(log.failed("Saving the default location"));
    },
  };
}
