import type { MembershipRow } from "../../../backend/src/models";
import {
  byId,
  having,
  remove,
  replace,
  sliceBy,
  update,
  type Immediate,
  type Tables,
} from "./tables";

export const seatsOf = ({ memberships, locations }: Tables, userId: string) =>
  memberships.filter(having({ userId, leftAt: null })).map(({ locationId, role }) => ({
    locationId,
    role,
    companyId: byId(locations, locationId).companyId,
  }));

export function contactOf({ users }: Tables, userId: string) {
  const { displayName, email } = byId(users, userId);
  return { displayName, email };
}

export function teamModels(tables: Tables): Immediate<"memberships" | "invites"> {
  const { memberships, invites } = tables;
  const members = (filter: Partial<MembershipRow>) =>
    memberships.filter(having(filter)).map(({ userId: id, locationId, leftAt, ...seat }) => ({
      id,
      ...contactOf(tables, id),
      ...seat,
    }));
  const openInvites = (now: Date) =>
    invites.filter(({ usedBy, expiresAt }) => !usedBy && expiresAt > now);

  return {
    memberships: {
      begin(membership) {
        const { locationId, userId } = membership;
        replace(memberships, { locationId, userId }, { ...membership, leftAt: null });
      },
      end: (locationId, userId, leftAt) =>
        update(memberships, { locationId, userId, leftAt: null }, { leftAt }),
      seatsOf: (userId) => seatsOf(tables, userId),
      lastLocationLeftBy(userId) {
        const [last] = memberships
          .filter((seat) => seat.userId === userId && seat.leftAt)
          .sort((a, b) => Number(b.leftAt) - Number(a.leftAt));
        return last && { id: last.locationId, name: byId(tables.locations, last.locationId).name };
      },
      listTeam: (locationId, slice) =>
        sliceBy("joinedAt", slice, members({ locationId, leftAt: null })),
      findPresentOrPast: (locationId, userId) => members({ locationId, userId })[0],
    },

    invites: {
      add: (invite) => invites.push(invite),
      findOpen: (code, now) => openInvites(now).find(having({ code })),
      listOpen: (locationId, now, slice) =>
        sliceBy("expiresAt", slice, openInvites(now).filter(having({ locationId }))),
      spend: (code, usedBy) => update(invites, { code }, { usedBy }),
      remove: (locationId, code) => remove(invites, having({ locationId, code })),
      removeAllOf: (locationId) => remove(invites, having({ locationId })),
      removeExpired: (before) => remove(invites, ({ expiresAt }) => expiresAt < before),
    },
  };
}
