import type { ProblemBody } from "@onceover/core";

interface Details {
  reason?: string;
  errors?: ProblemBody["errors"];
  retryAfterSeconds?: number;
  /** What went wrong underneath. It is logged, and never sent. */
  cause?: unknown;
}

/** A refusal that the caller is meant to read. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
  }
}

function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return "a minute";
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

const refusal = (status: number, code: string, message: string) => (cause?: unknown) =>
  new Problem(status, code, message, { cause });

const wait = (status: number, code: string, why: string) => (milliseconds: number) => {
  const retryAfterSeconds = Math.max(1, Math.ceil(milliseconds / 1000));
  const message = `${why} Try again in ${inWords(retryAfterSeconds)}.`;
  return new Problem(status, code, message, { retryAfterSeconds });
};

const invalidInput = (...errors: { path: string; message: string }[]) =>
  new Problem(400, "invalid_input", errors[0]?.message ?? "Check what you entered", { errors });

/** Every error that the API answers with. */
export const problems = {
  invalidInput,
  unreadable: () => invalidInput({ path: "", message: "The request could not be read" }),
  mailboxRefused: () =>
    invalidInput({
      path: "email",
      message: "That address does not accept e-mail. Check it for typos.",
    }),

  unauthenticated: refusal(401, "unauthenticated", "Sign in to continue."),
  wrongCode: refusal(401, "wrong_code", "That code is not right. Check the latest e-mail."),
  lastWrongCode: wait(401, "wrong_code", "Too many wrong codes, so sign-in is locked."),
  codeExpired: refusal(401, "code_expired", "That code has expired. Ask for a new one."),

  managersOnly: refusal(403, "forbidden", "Only a manager can do this."),
  operatorsOnly: refusal(403, "forbidden", "Only an operator can do this."),
  notForOperators: refusal(403, "forbidden", "An operator cannot be part of a location's team."),
  alreadyOnTeam: refusal(403, "forbidden", "You already belong to a location."),

  notFound: (thing: string) => new Problem(404, "not_found", `That ${thing} was not found.`),
  newVehicle: () =>
    new Problem(404, "not_found", "That vehicle was not found.", { reason: "new_vehicle" }),
  unknownInvite: refusal(
    404,
    "not_found",
    "That code does not work. Ask your manager for a new one.",
  ),

  locationFull: refusal(409, "location_full", "Location is full"),
  lastManager: refusal(409, "last_manager", "A location's only manager cannot be removed."),
  noManager: refusal(409, "no_manager", "Name a manager to make this location active again."),
  employedElsewhere: refusal(
    409,
    "cannot_manage",
    "That person is an employee of another location, and must be removed from it first.",
  ),
  operatorAsManager: refusal(409, "cannot_manage", "An operator cannot manage a location."),
  alreadyDecided: (status: string) =>
    new Problem(409, "already_decided", `This request was already ${status}.`),
  notRejected: refusal(409, "not_rejected", "Only a rejected request can be dismissed."),
  tooManyPending: (limit: number) =>
    new Problem(
      409,
      "too_many_pending",
      `You have ${limit} requests waiting. Send this one when one of them is answered.`,
    ),
  recordChanged: refusal(409, "record_changed", "A finished inspection cannot be changed."),
  noMileage: refusal(409, "no_mileage", "This inspection has no mileage to void."),
  fileMismatch: refusal(409, "file_mismatch", "This is not the file that the inspection recorded."),

  inspectionDeleted: refusal(410, "inspection_deleted", "A manager deleted this inspection."),
  tooManyBytes: (thing: string, limit: number) =>
    new Problem(413, "too_large", `The ${thing} is larger than ${limit / 1024 ** 2} MB.`),
  tooManyPixels: (limit: number) =>
    new Problem(413, "too_large", `The picture is larger than ${limit / 1e6} megapixels.`),
  logoTooDetailed: refusal(413, "too_large", "That logo is too large to open. Use a smaller copy."),

  locked: wait(429, "locked", "Too many wrong codes."),
  tooManyCodes: wait(429, "too_many_codes", "This address has had too many codes today."),
  rateLimited: wait(429, "rate_limited", "Too many requests."),

  internal: refusal(500, "internal", "Something went wrong on the server. Try again."),
  unavailable: refusal(503, "unavailable", "The server cannot do this right now. Try again soon."),
};

/** Turns any failure of the database, the media store or the mail server into a 503. */
export const orUnavailable = <Result>(attempt: Promise<Result>): Promise<Result> =>
  attempt.catch((cause: unknown) => {
    throw problems.unavailable(cause);
  });
