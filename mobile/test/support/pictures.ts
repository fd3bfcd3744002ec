import { randomUUID } from "node:crypto";
import sharp from "sharp";
import type { Images } from "@/device/types";
import { picture } from "../../../backend/test/support";
import type { Disk } from "./disk";

// Node has no text recognition, so a picture carries the words that it shows after its last byte.
const WORDS_FOLLOW = "\nshows:";

const showing = (image: Buffer, words: string[]) =>
  Buffer.concat([image, Buffer.from(randomUUID() + WORDS_FOLLOW + JSON.stringify(words))]);

export const wordsOn = (image: Uint8Array): string[] =>
  JSON.parse(Buffer.from(image).toString().split(WORDS_FOLLOW)[1] ?? "[]");

export const photograph = async ({ words = [] as string[], width = 96, height = 72 } = {}) =>
  showing(await picture(width, height).jpeg().toBuffer(), words);

const stampPlate = (text: string, width: number) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${Math.ceil(width / 10)}" viewBox="0 0 300 30">
      <rect width="300" height="30" /><text x="8" y="21" font-size="18" fill="white">${text}</text>
    </svg>`,
  );

export const createImages = (disk: Disk): Images => ({
  async resize(uri, { fit, format, quality }) {
    try {
      const source = disk.bytesAt(uri);
      const image = sharp(source, { autoOrient: true });
      const { data, info } = await image
        .resize(fit((await image.metadata()).autoOrient) ?? {})
        .toFormat(format, { quality: quality * 100 })
        .toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      return { width, height, uri: disk.temporary(showing(data, wordsOn(source))) };
    } catch {
      return null;
    }
  },

  async stamp(jpeg, text, quality) {
    const { width } = await sharp(jpeg).metadata();
    const stamped = await sharp(jpeg)
      .composite([{ input: stampPlate(text, Math.floor(width / 2)), gravity: "southeast" }])
      .jpeg({ quality: quality * 100 })
      .toBuffer();
    return showing(stamped, [...wordsOn(jpeg), text]);
  },

  clearCache: async () => {},
});
