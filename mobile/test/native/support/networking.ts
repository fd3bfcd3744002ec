// The native half of React Native's networking, so that axios runs on the phone's own
// XMLHttpRequest and FormData.
import { File } from "expo-file-system";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import FormData from "react-native/Libraries/Network/FormData";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";
import { send } from "./http";

const BOUNDARY = "onceover-test-boundary";

export const signal = { isOn: true };
let inFlight: Set<number> | undefined;

export const answerRequests = () => (inFlight = new Set());
/** Later ones too: an answer after its test would wake the app while Jest takes it apart. */
export const abandonRequests = () => (inFlight = undefined);

async function encodePart({ headers, string, uri }) {
  const named = Array.isArray(headers) ? Object.fromEntries(headers) : headers;
  if (uri && !named["content-type"]) throw new Error("Android refuses a file without a type");
  const head = Object.entries(named).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = uri ? await new File(uri).bytes() : string;
  return [`--${BOUNDARY}\r\n`, ...head, "\r\n", content, "\r\n"];
}

async function encode(headers, { formData, string }) {
  if (!formData) return { headers, body: string };
  const pieces = [...(await Promise.all(formData.map(encodePart))).flat(), `--${BOUNDARY}--\r\n`];
  return {
    // As on Android, a type that the caller gave is not corrected.
    headers: { "content-type": `multipart/form-data; boundary=${BOUNDARY}`, ...headers },
    body: Buffer.concat(pieces.map((piece) => Buffer.from(piece))),
  };
}

async function perform(id: number, { method, url, headers, data, responseType }) {
  const emit = (event: string, ...details) =>
    inFlight?.has(id) && DeviceEventEmitter.emit(event, [id, ...details]);
  inFlight?.add(id);
  try {
    const request = await encode(headers, data);
    if (!signal.isOn) throw new Error("The Internet connection appears to be offline.");
    const response = await send(url, { method, headers: request.headers }, request.body);
    const body = response.body.toString(responseType === "base64" ? "base64" : "utf8");
    emit("didReceiveNetworkResponse", response.status, response.headers, url);
    emit("didReceiveNetworkData", body);
    emit("didCompleteNetworkResponse", null, false);
  } catch (error) {
    emit("didCompleteNetworkResponse", String(error), false);
  }
}

export function installNetworking() {
  let lastId = 0;
  Object.assign(globalThis, { XMLHttpRequest, FormData });
  NativeModules.Networking.sendRequest = Platform.select({
    ios(request, announce) {
      announce(++lastId);
      void perform(lastId, request);
    },
    android: (method, url, id, headers, data, responseType) =>
      void perform(id, { method, url, headers: Object.fromEntries(headers), data, responseType }),
  });
}
