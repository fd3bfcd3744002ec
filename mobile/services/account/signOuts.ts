import type { Context } from "../context";

/** Ends signed-out sessions on the server. Until then the phone keeps a token's hash, not the token. */
export function createSignOuts({ device, stores: { signOuts }, api, log }: Context) {
  const send = (tokenHash: string) =>
    api
      .revokeSession(tokenHash)
      .then(() => signOuts.remove(tokenHash))
      .catch(log.failed("Ending a session"));

  return {
    send,
    sendAll: () => Promise.all(Object.keys(signOuts.getState()).map(send)),

    /** Gives the hash to send. A full disk must not keep anyone signed in. */
    async add(token: string) {
      const tokenHash = await device.crypto.sha256(new TextEncoder().encode(token));
      await signOuts
        .put(tokenHash, new Date().toISOString())
        .catch(log.failed("Saving a sign-out"));
      return tokenHash;
    },
  };
}
