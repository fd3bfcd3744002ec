import AsyncStorage from "@react-native-async-storage/async-storage";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import * as skia from "@shopify/react-native-skia";
import { Image } from "expo-image";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { API_URL } from "@/config/api";
import { camera } from "./camera";
import { crypto } from "./crypto";
import { DateInput } from "./DateInput";
import { createDrawing } from "./drawing";
import { files } from "./files";
import { keychain } from "./keychain";
import { createNetworkWatch } from "./network";
import { picker } from "./picker";
import { resize } from "./resize";
import { readStampFont } from "./stampFont";
import type { Device } from "./types";

const LETTER_PAGE = {
  width: 612,
  height: 792,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
  // Android would otherwise print with the phone's own text size.
  textZoom: 100,
};

export const phone: Device = {
  apiUrl: API_URL,
  storage: AsyncStorage,
  files,
  keychain,
  crypto,
  camera,
  picker,
  images: {
    ...createDrawing(skia, readStampFont),
    resize,
    clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
  },
  recognizeText: (uri) => TextRecognition.recognize(uri),
  printToPdf: async (html) => (await printToFileAsync({ html, ...LETTER_PAGE })).uri,
  sharePdf: (path) =>
    shareAsync(files.uri(path), { mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
  shareText: async (message) => void (await Share.share({ message })),
  watchNetwork: createNetworkWatch(API_URL),
  DateInput,
};
