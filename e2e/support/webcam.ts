import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";

/** Has Chromium pretend that it has a 1080p webcam, which sees this picture. */
export async function fakeWebcam(picture: Buffer) {
  const folder = await mkdtemp(path.join(tmpdir(), "onceover-webcam-"));
  const video = path.join(folder, "video.mjpeg");
  await sharp(picture).resize(1920, 1080).jpeg().toFile(video);
  return {
    chromiumArgs: [
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${video}`,
    ],
    [Symbol.asyncDispose]: () => rm(folder, { recursive: true }),
  };
}
