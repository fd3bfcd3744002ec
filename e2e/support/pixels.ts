import sharp from "sharp";

const TOLERANCE = 14;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export async function pixelsOf(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const matcher = (hex: string) => {
    const color = channelsOf(hex);
    return (pixel: number) =>
      color.every((value, channel) => Math.abs(data[pixel * 3 + channel] - value) <= TOLERANCE);
  };

  return {
    ...info,
    count: (hex: string) => [...Array(info.width * info.height).keys()].filter(matcher(hex)).length,
    /** The longest run of rows that are all white, as a share of the height. */
    longestBlank() {
      let [run, longest] = [0, 0];
      for (let y = 0; y < info.height; y++) {
        const row = data.subarray(3 * y * info.width, 3 * (y + 1) * info.width);
        run = row.every((value) => value === 255) ? run + 1 : 0;
        longest = Math.max(longest, run);
      }
      return longest / info.height;
    },
    /** The box round every pixel of this color, or null when there is none. */
    find(hex: string) {
      const matches = matcher(hex);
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
