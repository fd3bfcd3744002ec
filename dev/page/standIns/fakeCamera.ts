import pLimit from "p-limit";
import { fitInside } from "@/services/photos/sizes";
import { sceneSvg, type Subject } from "../../sample/scenes";
import { devControls } from "../devControls";
import { temporaryUri } from "./temporaryFiles";

const PREVIEW = { width: 900, height: 1200 };
// The sample car is photographed with the phone held sideways.
const STILL = { width: 1600, height: 1200 };
// A repaint holds the page for a frame, which a real viewfinder does not do at the shutter.
const TURN_TO_NEXT_VIEW_MS = 100;

const canvas = Object.assign(document.createElement("canvas"), PREVIEW);
const context = canvas.getContext("2d", { alpha: false });
let subject: Subject = "barcode";
let paints = 0;
let turning: ReturnType<typeof setTimeout> | undefined;
const previews = new WeakMap<File, Promise<ImageBitmap | null>>();
const serially = pLimit(1);

async function drawScene(of: Subject, size: typeof PREVIEW) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(sceneSvg(of, devControls.getState(), size))}`;
  await image.decode();
  return image;
}

function pickedFile() {
  const { source, files, fileIndex } = devControls.getState();
  return source === "files" ? files[fileIndex] : undefined;
}

function previewOf(file: File) {
  // A file that is no image leaves the preview black, and the app finds out after the shutter.
  const decode = () => createImageBitmap(file, { resizeWidth: PREVIEW.width }).catch(() => null);
  if (!previews.has(file)) previews.set(file, serially(decode));
  return previews.get(file);
}

async function paintPreview() {
  const paint = ++paints;
  const file = pickedFile();
  const picture = await (file ? previewOf(file) : drawScene(subject, PREVIEW));
  if (paint !== paints) return;
  context?.fillRect(0, 0, PREVIEW.width, PREVIEW.height);
  if (!picture) return;
  const { width, height } = fitInside(picture, PREVIEW);
  context?.drawImage(
    picture,
    (PREVIEW.width - width) / 2,
    (PREVIEW.height - height) / 2,
    width,
    height,
  );
}

function turnToNextView() {
  clearTimeout(turning);
  turning = setTimeout(() => void paintPreview(), TURN_TO_NEXT_VIEW_MS);
}

devControls.subscribe(({ files }) => {
  turnToNextView();
  // Decoded ahead, so that no preview competes with the app's own work on a photo.
  for (const file of files) void previewOf(file);
});

/** What the pretend camera sees: the sample car, or the picked files one after another. */
export const fakeCamera = {
  aimAt(next: Subject) {
    subject = next;
    turnToNextView();
  },

  nextFile: () =>
    devControls.setState(({ files, fileIndex }) => ({
      fileIndex: (fileIndex + 1) % Math.max(1, files.length),
    })),

  stream(): MediaStream {
    const stream = canvas.captureStream();
    for (const track of stream.getTracks()) {
      // Without this it passes for a selfie camera, whose preview is mirrored.
      track.getSettings = () => ({ ...PREVIEW, facingMode: "environment" });
    }
    // A canvas sends a frame only when it is drawn on.
    void paintPreview();
    return stream;
  },

  /** As on a phone, a photo is no frame of the preview: a picked file arrives whole, with its EXIF. */
  async takeStill(of: Subject): Promise<string> {
    const file = pickedFile();
    if (file) {
      fakeCamera.nextFile();
      return temporaryUri(file);
    }
    const still = Object.assign(document.createElement("canvas"), STILL);
    still.getContext("2d")?.drawImage(await drawScene(of, STILL), 0, 0);
    return still.toDataURL("image/jpeg");
  },
};
