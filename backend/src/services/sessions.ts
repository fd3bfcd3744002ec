import type { Session } from "@onceover/core";
import { addHours, differenceInMinutes } from "date-fns";
import type { Caller, Context } from "../context";
import type { Transaction } from "../models";
import { problems } from "../problems";
import { asCaller } from "./access";
import { hashOf, newSessionToken } from "./secrets";
import { presentUser, userWithEmail } from "./users";

const SESSION_DAYS = 90;

const expiryAfterUse = (usedAt: Date) => addHours(usedAt, SESSION_DAYS * 24);

export async function openSession(
  context: Context,
  tx: Transaction,
  email: string,
): Promise<Session> {
  const now = context.clock();
  const user = await userWithEmail(tx, email, now);
  const token = newSessionToken();
  await tx.sessions.add({
    tokenHash: hashOf(token),
    userId: user.id,
    expiresAt: expiryAfterUse(now),
  });
  const seats = await tx.memberships.seatsOf(user.id);
  const left = seats.length === 0 ? await tx.memberships.lastLocationLeftBy(user.id) : undefined;
  return { token, user: presentUser(asCaller(context, user, seats)), removedFrom: left ?? null };
}

/** Seats are read afresh each time, so a removed member loses access with their next request. */
export async function resumeSession(context: Context, token: string): Promise<Caller> {
  const { models, clock } = context;
  const tokenHash = hashOf(token);
  const session = await models.sessions.find(tokenHash);
  if (!session || session.expiresAt <= clock()) throw problems.unauthenticated();

  const expiresAt = expiryAfterUse(clock());
  // A burst of uploads costs one write a minute, and not one each.
  if (differenceInMinutes(expiresAt, session.expiresAt) >= 1) {
    await models.sessions.extend(tokenHash, expiresAt);
  }
  return asCaller(context, session.user, session.seats);
}

/** A hash can end its session and do nothing else, so a signed-out phone may keep it. */
export const revokeSession = ({ models }: Context, tokenHash: string) =>
  models.sessions.remove(tokenHash);

export const closeSession = (context: Context, token: string) =>
  revokeSession(context, hashOf(token));
