import type { Session } from "@onceover/core";
import AsyncLock from "async-lock";
import { addMinutes, differenceInMilliseconds, minutesToMilliseconds } from "date-fns";
import pLimit from "p-limit";
import { describeFailure } from "../config/logger";
import { isMailboxRefused } from "../config/mailer";
import type { Context } from "../context";
import type { SignInRow, Transaction } from "../models";
import { Problem, problems } from "../problems";
import { signInMail } from "../views/mails";
import { hashOf, newSignInCode } from "./secrets";
import { openSession } from "./sessions";
import { CODE_MINUTES, voided, withCode, workingCodes } from "./signInCodes";

const LOCK_MINUTES = 5;
const MAX_WRONG_TRIES = 5;

/** Answers alike for every address: it never looks at the accounts. */
export async function sendCode(context: Context, email: string, network: string): Promise<void> {
  const code = newSignInCode();
  const hash = hashOf(email + code);

  await withSignIn(context, email, (tx, signIn, now) => {
    const sent = { hash, networkHash: hashOf(email + network), sentAt: now.toISOString() };
    const codes = withCode(signIn.codes, sent);
    return tx.signIns.save({ ...signIn, codes, expiresAt: addMinutes(now, CODE_MINUTES) });
  });

  try {
    await context.mailer.send(signInMail(email, code, CODE_MINUTES));
  } catch (cause) {
    // A code that never left neither counts toward the day's limit nor displaces an earlier one.
    await withSignIn(context, email, (tx, signIn) =>
      tx.signIns.save({ ...signIn, codes: signIn.codes.filter((sent) => sent.hash !== hash) }),
    );
    if (!isMailboxRefused(cause)) throw problems.unavailable(cause);
    context.logger.warn("The mail server refused a recipient", describeFailure(cause));
    throw problems.mailboxRefused();
  }
}

export async function verifyCode(context: Context, email: string, code: string): Promise<Session> {
  const outcome = await withSignIn(context, email, async (tx, signIn, now) => {
    const { lockedUntil, codes } = signIn;
    if (lockedUntil && lockedUntil > now) {
      throw problems.locked(differenceInMilliseconds(lockedUntil, now));
    }
    const working = workingCodes(codes, now);
    if (working.length === 0) throw problems.codeExpired();
    if (!working.some(({ hash }) => hash === hashOf(email + code))) {
      return countWrongTry(tx, signIn, now);
    }
    await tx.signIns.save({ ...signIn, codes: voided(codes), wrongTries: 0 });
    return openSession(context, tx, email);
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

/** Gives the refusal, since throwing it would roll the count back. */
async function countWrongTry(tx: Transaction, signIn: SignInRow, now: Date): Promise<Problem> {
  const wrongTries = signIn.wrongTries + 1;
  if (wrongTries < MAX_WRONG_TRIES) {
    await tx.signIns.save({ ...signIn, wrongTries });
    return problems.wrongCode();
  }
  const lockedUntil = addMinutes(now, LOCK_MINUTES);
  await tx.signIns.save({ ...signIn, codes: voided(signIn.codes), wrongTries: 0, lockedUntil });
  return problems.lastWrongCode(minutesToMilliseconds(LOCK_MINUTES));
}

// Anyone can send a flood of sign-ins, so they wait here, holding no database connection.
const turnsByAddress = new AsyncLock({ maxPending: Infinity });
const withFewConnections = pLimit(3);

/** Requests for one address take turns, so that guesses sent at once are all counted. */
function withSignIn<Result>(
  { models, clock }: Context,
  email: string,
  work: (tx: Transaction, signIn: SignInRow, now: Date) => Promise<Result>,
): Promise<Result> {
  const blank = { email, codes: [], expiresAt: clock(), wrongTries: 0, lockedUntil: null };
  const transact = () =>
    models.transaction(async (tx) => {
      await tx.lock(email);
      return work(tx, (await tx.signIns.find(email)) ?? blank, clock());
    });
  return turnsByAddress.acquire(email, () => withFewConnections(transact));
}
