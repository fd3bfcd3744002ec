import { randomUUID } from "node:crypto";

import type { Images } from "@/device/types";
import { picture } from "../../../backend/test/support";
import { drawing, resizePicture } from "../../../dev/server/pictures";
import type { Disk } from "./disk";

// Node has no text recognition, so a picture carries the words that it shows after its last byte.
const WORDS_FOLLOW = "\nshows:";

const showing = (image: Uint8Array, words: string[]) =>
  Buffer.concat([image, Buffer.from(randomUUID() + WORDS_FOLLOW + JSON.stringify(words))]);

export const wordsOn = (image: Uint8Array): string[] =>
  JSON.parse(Buffer.from(image).toString().split(WORDS_FOLLOW)[1] ?? "[]");

export const photograph = async ({ words = [] as string[], width = 96, height = 72 } = {}) =>
  showing(await picture(width, height).jpeg().toBuffer(), words);

/** The phone's own drawing. Every copy of a picture keeps its words. */
export const createImages = (disk: Disk): Images => ({
  async resize(uri, options) {
    const source = disk.bytesAt(uri);
    const { bytes, ...size } = await resizePicture(source, options);
    return { ...size, uri: disk.temporary(showing(bytes, wordsOn(source))) };
  },

  crop: async (source, crops) =>
    (await drawing.crop(source, crops)).map((crop) => showing(crop, wordsOn(source))),

  async stamp(source, text, options) {
    const { full, small, measured } = await drawing.stamp(source, text, options);
    const words = [...wordsOn(source), text];
    return { full: showing(full, words), small: showing(small, words), measured };
  },

  clearCache: async () => {},
});
