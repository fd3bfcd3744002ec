import type { Logger } from "winston";
import type { Mailer } from "./config/mailer";
import type { MediaStore } from "./media";
import type { Models, Seat, UserRow } from "./models";

/** The world outside the server's own code. */
export interface Context {
  models: Models;
  mailer: Mailer;
  media: MediaStore;
  clock: () => Date;
  logger: Logger;
  /** In lower case. */
  operatorEmails: readonly string[];
}

export interface Caller extends UserRow {
  isOperator: boolean;
  seats: Seat[];
}

/** The context of one signed-in request. */
export interface AuthenticatedContext extends Context {
  caller: Caller;
}
