import { jest } from "@jest/globals";
import { File, Paths } from "expo-file-system";
import { createHash, randomUUID } from "node:crypto";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";
import sharp from "sharp";
import { files } from "@/device/files";
import type { Device } from "@/device/types";

const PICTURE = { width: 300, height: 400 };
const LIT_AND_SHARP = { litShare: 1, sharpness: 1 };
const DASHBOARD_TEXT = { blocks: [{ lines: [{ text: "48213", elements: [{ text: "48213" }] }] }] };

export function temporaryFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

async function photograph() {
  const picture = sharp({ create: { ...PICTURE, channels: 3, background: "silver" } });
  return temporaryFile(await picture.jpeg().toBuffer());
}

function createStorage() {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createCamera() {
  const takePictureAsync = jest.fn(async () => ({ uri: await photograph() }));
  const isAllowed = jest.fn(async () => true);

  function Preview({ shutterRef, onCameraReady, onBarcodeScanned }) {
    const announceReady = useEffectEvent(onCameraReady);
    useImperativeHandle(shutterRef, () => ({ takePictureAsync }));
    useEffect(() => void announceReady(), []);
    return <View testID="camera" onBarcodeScanned={onBarcodeScanned} />;
  }

  return {
    Preview,
    takePictureAsync,
    isAllowed,
    askPermission: isAllowed,
    openSettings: jest.fn(),
  };
}

/** For the screens' sake. Pixels and PDFs are checked by the service and browser tests. */
export function createPhone(apiUrl: string) {
  let token: string | null = null;
  return {
    apiUrl,
    files,
    storage: createStorage(),
    camera: createCamera(),
    keychain: {
      readToken: async () => token,
      saveToken: async (saved) => void (token = saved),
      deleteToken: async () => void (token = null),
    },
    crypto: {
      randomId: () => randomUUID(),
      sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    },
    picker: { chooseImage: photograph },
    images: {
      resize: async (uri) => ({ ...PICTURE, uri: temporaryFile(await new File(uri).bytes()) }),
      crop: async (jpeg, crops) => crops.map(() => jpeg),
      stamp: async (jpeg) => ({ full: jpeg, small: jpeg, measured: LIT_AND_SHARP }),
      clearCache: async () => {},
    },
    recognizeText: async () => DASHBOARD_TEXT,
    printToPdf: async (html) => temporaryFile(`%PDF-1.4\n${html}\n%%EOF`),
    sharePdf: jest.fn(async (_path: string) => {}),
    shareText: jest.fn(async (_message: string) => {}),
    watchNetwork: () => () => {},
    DateInput: ({ children }) => children,
  } satisfies Device;
}
