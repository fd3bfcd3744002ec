import type { Session } from "@onceover/core";
import { addHours, addMinutes, differenceInMilliseconds } from "date-fns";
import type { Context } from "../context";
import type { SignInRow, Transaction } from "../models";
import { Problem, problems } from "../problems";
import { signInMail } from "../views/mails";
import { hashOf, newSignInCode } from "./secrets";
import { openSession } from "./sessions";

const CODE_MINUTES = 10;
const LOCK_MINUTES = 5;
const MAX_WRONG_TRIES = 5;
const MAX_CODES_A_DAY = 20;

/** Answers alike for every address: it never looks at the accounts. */
export async function sendCode(context: Context, email: string): Promise<void> {
  const now = context.clock();
  const code = newSignInCode();

  await withSignIn(context, email, async (tx, signIn) => {
    const today = signIn.codesSentAt.filter((sentAt) => addHours(sentAt, 24) > now);
    const oldest = today.at(-MAX_CODES_A_DAY);
    if (oldest) throw problems.tooManyCodes(differenceInMilliseconds(addHours(oldest, 24), now));
    await tx.signIns.save({
      ...signIn,
      codeHash: hashOf(email + code),
      expiresAt: addMinutes(now, CODE_MINUTES),
      codesSentAt: [...today, now],
    });
  });

  try {
    await context.mailer.send(signInMail(email, code, CODE_MINUTES));
  } catch (cause) {
    // Trying again through a mail outage must not use up the day's codes.
    await withSignIn(context, email, (tx, signIn) =>
      tx.signIns.save({ ...signIn, codesSentAt: signIn.codesSentAt.slice(0, -1) }),
    );
    throw problems.unavailable(cause);
  }
}

export async function verifyCode(context: Context, email: string, code: string): Promise<Session> {
  const now = context.clock();
  const outcome = await withSignIn(context, email, async (tx, signIn) => {
    const { lockedUntil, codeHash, expiresAt } = signIn;
    if (lockedUntil && lockedUntil > now) {
      throw problems.locked(differenceInMilliseconds(lockedUntil, now));
    }
    const isLive = codeHash !== null && expiresAt > now;
    if (isLive && codeHash === hashOf(email + code)) {
      await tx.signIns.save({ ...signIn, codeHash: null, wrongTries: 0 });
      return openSession(context, tx, email);
    }
    await tx.signIns.save(afterWrongTry(signIn, now));
    // Throwing here would roll the count back.
    return isLive ? problems.wrongCode() : problems.codeExpired();
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

function afterWrongTry(signIn: SignInRow, now: Date): SignInRow {
  const wrongTries = signIn.wrongTries + 1;
  return wrongTries < MAX_WRONG_TRIES
    ? { ...signIn, wrongTries }
    : { ...signIn, wrongTries: 0, codeHash: null, lockedUntil: addMinutes(now, LOCK_MINUTES) };
}

/** Requests for one address take turns, so that guesses sent at once are all counted. */
function withSignIn<Result>(
  { models, clock }: Context,
  email: string,
  work: (tx: Transaction, signIn: SignInRow) => Promise<Result>,
): Promise<Result> {
  const blank = { codeHash: null, codesSentAt: [], wrongTries: 0, lockedUntil: null };
  return models.transaction(async (tx) => {
    await tx.lock(email);
    return work(tx, (await tx.signIns.find(email)) ?? { ...blank, email, expiresAt: clock() });
  });
}
