import type { User } from "@onceover/core";
import pLimit from "p-limit";
import { SIGNED_OUT } from "@/stores/session";
import type { Context } from "./context";
import type { Housekeeping } from "./housekeeping";
import type { Logos } from "./logos";

export type Account = ReturnType<typeof createAccount>;

/** Who is signed in on this phone, and where they work. */
export function createAccount(
  { device, stores, api }: Context,
  { housekeeping, logos }: { housekeeping: Housekeeping; logos: Logos },
) {
  const { session, live } = stores;
  // A slow refresh must not undo a newer change.
  const inTurn = pLimit(1);

  async function adopt(user: User) {
    const stillOwn = session.getState().locations.filter(({ id }) => user.locationIds.includes(id));
    const hasLostLocation = stillOwn.length < session.getState().locations.length;
    await session.update({ user, locations: stillOwn });
    if (hasLostLocation) await housekeeping.wipeOtherLocations();
  }

  const refresh = () =>
    inTurn(async () => {
      if (!live.getState().token) return;
      const user = await api.me();
      await adopt(user);
      if (user.locationIds.length === 0) return;
      await session.update({ locations: await api.ownLocations() });
      await logos.refresh();
    });

  /** Ends the session on this phone. Drafts and unsent inspections stay. */
  async function forget() {
    live.setState({ token: null });
    await device.keychain.forgetToken();
    await session.update(SIGNED_OUT);
    await housekeeping.wipeOtherLocations();
  }

  return {
    refresh,
    forget,

    async signIn(email: string, code: string) {
      const { token, user } = await api.verifyCode(email, code);
      await adopt(user);
      await session.update({ chosenLocationId: user.currentLocationId });
      await device.keychain.saveToken(token);
      live.setState({ token });
    },

    async signOut() {
      // With no signal the server's session is left to lapse; the phone forgets it either way.
      api.signOut().catch(() => {});
      await forget();
    },

    async deleteAccount() {
      await api.deleteAccount();
      await forget();
    },

    rename: (displayName: string) =>
      inTurn(async () => adopt(await api.changeProfile({ displayName }))),

    join: (code: string) => inTurn(async () => adopt(await api.redeemInvite(code))),

    async switchLocation(locationId: string) {
      await session.update({ chosenLocationId: locationId });
      // The server's copy is only the default for the next sign-in.
      api.changeProfile({ currentLocationId: locationId }).catch(() => {});
    },
  };
}
