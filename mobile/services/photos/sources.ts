import { authorization, fileUrl } from "../api";
import type { Context } from "../context";
import { logoPathOnPhone, photoPaths, referencePaths, type InspectionRef } from "../paths";

export interface ImageAddress {
  uri: string;
  /** The server's files need the session's token. */
  isRemote: boolean;
  /** The server's full photo, when `uri` is only a smaller copy that was fetched ahead. */
  sharperUri?: string;
}

/** Where to show a picture from: the phone's own file when it has one, else the server. */
export function createImageSources({ device: { files, apiUrl }, stores }: Context) {
  function firstOf(paths: string[], apiPath: string): ImageAddress {
    const path = paths.find(files.exists);
    return path
      ? { uri: files.uri(path), isRemote: false }
      : { uri: apiUrl + apiPath, isRemote: true };
  }

  return {
    photo(inspection: InspectionRef, photoId: string, size: "thumb" | "full"): ImageAddress {
      const { stamped, small } = photoPaths(inspection, photoId);
      const apiPath = fileUrl(inspection.id, photoId);
      const reference = referencePaths(inspection.id).photo(photoId);
      if (size === "thumb") return firstOf([small, stamped, reference], `${apiPath}?size=thumb`);
      const full = firstOf([stamped], apiPath);
      return full.isRemote && files.exists(reference)
        ? { uri: files.uri(reference), isRemote: false, sharperUri: full.uri }
        : full;
    },
    logo: (apiPath: string) => firstOf([logoPathOnPhone(apiPath)], apiPath),
    headers: () => authorization(stores.runtime.getState().token),
  };
}
