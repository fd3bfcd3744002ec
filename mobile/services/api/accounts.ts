import {
  inviteSchema,
  memberSchema,
  sessionSchema,
  userSchema,
  type ProfileChange,
} from "@onceover/core";
import type { Send } from "./client";
import { everyPage, noContent } from "./shapes";

export const accountCalls = (send: Send) => ({
  requestCode: (email: string) =>
    send(noContent, { method: "post", url: "/auth/code", data: { email } }),
  verifyCode: (email: string, code: string) =>
    send(sessionSchema, { method: "post", url: "/auth/verify", data: { email, code } }),
  revokeSession: (tokenHash: string) =>
    send(noContent, { method: "post", url: "/auth/revoke", data: { tokenHash } }),

  me: () => send(userSchema, { url: "/me" }),
  changeProfile: (data: ProfileChange) => send(userSchema, { method: "patch", url: "/me", data }),
  deleteAccount: () => send(noContent, { method: "delete", url: "/me" }),

  members: (locationId: string) =>
    everyPage(send, memberSchema, `/locations/${locationId}/members`),
  removeMember: (locationId: string, userId: string) =>
    send(noContent, { method: "delete", url: `/locations/${locationId}/members/${userId}` }),
  removeManager: (locationId: string, userId: string) =>
    send(noContent, { method: "delete", url: `/locations/${locationId}/managers/${userId}` }),

  invites: (locationId: string) =>
    everyPage(send, inviteSchema, `/locations/${locationId}/invites`),
  createInvite: (locationId: string) =>
    send(inviteSchema, { method: "post", url: `/locations/${locationId}/invites` }),
  revokeInvite: (locationId: string, code: string) =>
    send(noContent, { method: "delete", url: `/locations/${locationId}/invites/${code}` }),
  redeemInvite: (code: string) =>
    send(userSchema, { method: "post", url: "/invites/redeem", data: { code } }),
});
