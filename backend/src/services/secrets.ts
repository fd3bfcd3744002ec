import { createHash, randomBytes, randomInt } from "node:crypto";
import { INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from "@onceover/core";

// No 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V: a code is read aloud and copied by hand.
const INVITE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY";

const randomText = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");

export const newSignInCode = () => randomText("0123456789", SIGN_IN_CODE_LENGTH);

export const newInviteCode = () => randomText(INVITE_ALPHABET, INVITE_CODE_LENGTH);

export const newSessionToken = () => randomBytes(32).toString("base64url");

export const hashOf = (secret: string) => createHash("sha256").update(secret).digest("hex");
