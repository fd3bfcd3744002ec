import type { User } from "@onceover/core";
import pLimit from "p-limit";
import { SIGNED_OUT } from "@/stores/session";
import type { Context } from "./context";
import type { StorageCleanup } from "./storageCleanup";
import type { Logos } from "./logos";
import { singleFlight } from "./singleFlight";

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in on this phone, and where they work. */
export function createAccount(
  { device, stores, api, log }: Context,
  { storageCleanup, logos }: { storageCleanup: StorageCleanup; logos: Logos },
) {
  const { session, runtime } = stores;
  // A slow refresh must not undo a newer change.
  const serially = pLimit(1);

  // Here and in `clearSession` the wipe comes before the last write, so one that is cut short is redone.
  async function applyUser(user: User) {
    await session.update({ user });
    const { locations } = session.getState();
    const stillOwn = locations.filter(({ id }) => user.locationIds.includes(id));
    if (stillOwn.length === locations.length) return;
    try {
      await storageCleanup.wipeOtherLocations();
    } finally {
      await session.update({ locations: stillOwn });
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
      await session.update({ locations: await api.ownLocations(token) });
      await logos.refresh();
    });

  /** Ends the session on this phone. Drafts and unsent inspections stay. */
  const clearSession = singleFlight(async () => {
    runtime.setState({ token: null });
    try {
      await Promise.all([device.keychain.deleteToken(), storageCleanup.wipeOtherLocations()]);
    } finally {
      await session.update(SIGNED_OUT);
    }
  });

  return {
    check,
    refresh,
    clearSession,

    async signIn(email: string, code: string) {
      const { token, user } = await api.verifyCode(email, code);
      // The code is spent, so neither of these may fail the sign-in; both are tried again later.
      await clearSession().catch(log.failed("Clearing the last session"));
      const isMember = user.locationIds.length > 0;
      const locations =
        (isMember && (await api.ownLocations(token).catch(log.failed("Fetching locations")))) || [];
      await session.update({ user, locations, chosenLocationId: user.currentLocationId });
      await device.keychain.saveToken(token);
      runtime.setState({ token });
    },

    async signOut() {
      // With no signal the server's session is left to lapse; the phone forgets it either way.
      api.signOut().catch(log.failed("Ending the session"));
      await clearSession();
    },

    async deleteAccount() {
      await api.deleteAccount();
      await clearSession();
    },

    rename: (displayName: string) =>
      serially(async () => applyUser(await api.changeProfile({ displayName }))),

    join: (code: string) => serially(async () => applyUser(await api.redeemInvite(code))),

    async switchLocation(locationId: string) {
      await session.update({ chosenLocationId: locationId });
      // The server's copy is only the default for the next sign-in.
      api
        .changeProfile({ currentLocationId: locationId })
        .catch(log.failed("Saving the default location"));
    },
  };
}
