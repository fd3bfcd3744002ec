import sharp from "sharp";

const TOLERANCE = 14;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export async function pixelsOf(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return {
    ...info,
    /** The box round every pixel of this color, or null when there is none. */
    find(hex: string) {
      const color = channelsOf(hex);
      const matches = (pixel: number) =>
        color.every((value, channel) => Math.abs(data[pixel * 3 + channel] - value) <= TOLERANCE);
      let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
      for (let pixel = 0; pixel < info.width * info.height; pixel++) {
        // The blended edge of something else can hit the color in a lone pixel.
        if (!matches(pixel) || !matches(pixel + 1) || !matches(pixel + info.width)) continue;
        const [x, y] = [pixel % info.width, Math.floor(pixel / info.width)];
        [left, top, right, bottom] = [
          Math.min(left, x),
          Math.min(top, y),
          Math.max(right, x + 1),
          Math.max(bottom, y + 1),
        ];
      }
      return right < 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
    },
  };
}

/** Where the middle of one box lies in another, as fractions of that other. */
export const placeIn = (outer, inner) => ({
  x: (inner.x + inner.width / 2 - outer.x) / outer.width,
  y: (inner.y + inner.height / 2 - outer.y) / outer.height,
});
