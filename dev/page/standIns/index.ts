import AsyncStorage from "@react-native-async-storage/async-storage";
import { crypto } from "@/device/crypto";
import { picker } from "@/device/picker";
import type { Device } from "@/device/types";
import { API_PATH } from "../../server/protocol";
import { devControls } from "../devControls";
import { browserCamera } from "./camera";
import { DateInput } from "./DateInput";
import { openBrowserFiles } from "./files";
import { createBrowserImages } from "./images";
import { download, printToPdf } from "./printer";
import { recognizeText } from "./recognizeText";
import { openBrowserStorage } from "./storage";

const TOKEN_KEY = "keychain";

export async function createBrowserDevice(): Promise<Device> {
  const files = await openBrowserFiles();
  return {
    apiUrl: window.location.origin + API_PATH,
    storage: await openBrowserStorage(),
    files,
    keychain: {
      readToken: () => AsyncStorage.getItem(TOKEN_KEY),
      saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
    crypto,
    camera: browserCamera,
    picker,
    images: createBrowserImages(),
    recognizeText,
    printToPdf,
    sharePdf: (path) => Promise.resolve(download(files.uri(path), path.replace(/.*\//, ""))),
    shareText: (message) => Promise.resolve(void window.prompt("Share this message:", message)),
    watchNetwork: (listener) =>
      devControls.subscribe(({ isAirplaneMode }, before) => {
        if (isAirplaneMode !== before.isAirplaneMode) listener(!isAirplaneMode);
      }),
    DateInput,
  };
}
