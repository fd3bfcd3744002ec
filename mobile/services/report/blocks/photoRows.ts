import type { Size } from "@/device/types";
import { fitInside } from "../../photos/sizes";
import type { Html } from "../html";
import { CONTENT_WIDTH, GAP, row, space, together, type Block } from "../layout";
import { paragraph } from "../text";
import { mat, picture, type Pin } from "./pictures";

const WIDTH = (CONTENT_WIDTH - GAP) / 2;
/** Three rows of landscape photos fill a page, or two of portrait ones. */
const TALLEST = 440;
/** Any shorter, and a portrait photo's stamp could not be read. */
const SHORTEST = 232;
const WITHOUT_PHOTOS = 56;

export interface Figure {
  caption: string;
  /** The photo, or why there is none. */
  shows: (Size & { source: Html; pins: Pin[] }) | string;
}

const naturalHeight = ({ shows }: Figure) =>
  typeof shows === "string"
    ? WITHOUT_PHOTOS
    : Math.floor(fitInside(shows, { width: WIDTH, height: TALLEST }).height);

function rowAt(height: number, figures: Figure[]): Block {
  const shown = ({ shows }: Figure) =>
    typeof shows === "string"
      ? shows
      : picture(shows.source, fitInside(shows, { width: WIDTH, height }), shows.pins);
  return together(
    space(10),
    row(
      figures.map((figure) => [
        WIDTH,
        mat(height, shown(figure)),
        paragraph(figure.caption, { width: WIDTH, look: "bold", gapAbove: 4 }),
      ]),
    ),
  );
}

/** One or two photos side by side, whole and in their own shapes. */
export function photoRow(figures: Figure[]): Block {
  const height = Math.max(WITHOUT_PHOTOS, ...figures.map(naturalHeight));
  return {
    ...rowAt(height, figures),
    shrink: {
      atMost: Math.max(0, height - SHORTEST),
      by: (pixels) => rowAt(Math.floor(height - pixels), figures).markup,
    },
  };
}
