import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import type { Device } from "./types";

export const crypto: Device["crypto"] = {
  randomId: randomUUID,
  async sha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
};
