import { byId, having, remove, replace, update, type Immediate, type Tables } from "./tables";
import { seatsOf } from "./teams";

export function accountModels(tables: Tables): Immediate<"users" | "signIns" | "sessions"> {
  const { users, signIns, sessions } = tables;
  return {
    users: {
      findOrAdd(user) {
        const known = users.find(having({ email: user.email }));
        if (!known) users.push(user);
        return known ?? user;
      },
      find: (id) => users.find(having({ id })),
      update: (id, change) => update(users, { id }, change),
    },

    signIns: {
      find: (email) => signIns.find(having({ email })),
      save: (signIn) => replace(signIns, { email: signIn.email }, signIn),
      removeExpired: (before) => remove(signIns, ({ expiresAt }) => expiresAt < before),
    },

    sessions: {
      add: (session) => sessions.push(session),
      find(tokenHash) {
        const session = sessions.find(having({ tokenHash }));
        if (!session) return undefined;
        const { userId, expiresAt } = session;
        return { expiresAt, user: byId(users, userId), seats: seatsOf(tables, userId) };
      },
      extend: (tokenHash, expiresAt) => update(sessions, { tokenHash }, { expiresAt }),
      remove: (tokenHash) => remove(sessions, having({ tokenHash })),
      removeAllOf: (userId) => remove(sessions, having({ userId })),
      removeExpired: (before) => remove(sessions, ({ expiresAt }) => expiresAt < before),
    },
  };
}
