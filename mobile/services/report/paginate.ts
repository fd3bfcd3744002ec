import type { Html } from "./html";
import { CONTENT_HEIGHT, heightOf, shrunk, spareHeightOf, type Block } from "./layout";

/** A smaller gap at the foot of a page is not worth smaller photos. */
const TOLERATED_GAP = 0.2 * CONTENT_HEIGHT;

function belongsOn(page: Block[], block: Block): boolean {
  const room = CONTENT_HEIGHT - heightOf(page);
  const isPhotoRow = spareHeightOf([block]) > 0;
  const canFit = block.height - spareHeightOf([...page, block]) <= room;
  return canFit && (!isPhotoRow || room > TOLERATED_GAP);
}

/** Fills pages in order, and makes a page's photos smaller where that lets one more block on. */
export function paginate(blocks: Block[]): Html[] {
  const pages: Block[][] = [];
  for (const block of blocks) {
    const page = pages.at(-1);
    if (page && belongsOn(page, block)) page.push(block);
    else pages.push(block.pageOpener ? [block.pageOpener, block] : [block]);
  }
  return pages.map((page) => shrunk(page, heightOf(page) - CONTENT_HEIGHT));
}
