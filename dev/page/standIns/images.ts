import { wrap } from "comlink";
import { Image } from "expo-image";
import type { Images } from "@/device/types";
import type { PicturesWorker } from "./picturesWorker";
import { temporaryUri } from "./temporaryFiles";

/** The phone's own drawing, in a worker so that it never holds up the page. */
export function createBrowserImages(): Images {
  const worker = wrap<PicturesWorker>(
    new Worker("/dev/vendor/picturesWorker.js", { type: "module" }),
  );
  return {
    crop: (picture, crops) => worker.crop(picture, crops),
    stamp: (picture, text, options) => worker.stamp(picture, text, options),
    async resize(uri, options) {
      const { blob, ...size } = await worker.resize(uri, options);
      return { ...size, uri: temporaryUri(blob) };
    },
    clearCache: () => Image.clearMemoryCache(),
  };
}
