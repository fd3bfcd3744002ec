import sharp from "sharp";
import { temporaryFolder } from "./temporaryFolder";

/** Has Chromium pretend that it has a 1080p webcam, which sees this picture. */
export async function fakeWebcam(picture: Buffer) {
  const frame = await sharp(picture).resize(1920, 1080).jpeg().toBuffer();
  const folder = await temporaryFolder();
  const video = await folder.save("video.mjpeg", frame);
  return {
    chromiumArgs: [
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${video}`,
    ],
    [Symbol.asyncDispose]: folder.remove,
  };
}
