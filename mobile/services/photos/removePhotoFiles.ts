import type { Context } from "../context";

/** A failure is only logged, since Finish clears away what is left. */
export const removePhotoFiles = ({ device, log }: Context, paths: string[]) =>
  Promise.all(paths.map(device.files.remove)).catch(log.failed("Removing a photo"));
