import type { Frame, PhotoQuality, RecognizedText, Size } from "@onceover/core";
import type { CameraPictureOptions, CameraViewProps } from "expo-camera";
import type { ComponentType, ReactNode, Ref } from "react";

/** What only a phone has. Adapters translate these calls; every decision lives above them. */
export interface Device {
  apiUrl: string;
  storage: KeyValueStorage;
  files: Files;
  keychain: Keychain;
  crypto: { randomId: () => string; sha256: (bytes: Bytes) => Promise<string> };
  camera: Camera;
  picker: Picker;
  images: Images;
  recognizeText: (uri: string) => Promise<RecognizedText>;
  /** Prints Letter pages with no margins, and gives the address of a temporary PDF. */
  printToPdf: (html: string) => Promise<string>;
  sharePdf: (path: string) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  /** Reports each change of connection until the returned function is called. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  DateInput: ComponentType<DateInputProps>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

export type { Size };

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface FolderEntry {
  name: string;
  /** For a folder, the size of all that it holds. */
  bytes: number;
  modifiedAt: number;
}

/** Paths are relative to the app's documents, whose address changes between iOS builds. */
export interface Files {
  uri: (path: string) => string;
  exists: (path: string) => boolean;
  list: (folder: string) => FolderEntry[];
  read: (path: string) => Promise<Bytes>;
  readBase64: (path: string) => Promise<string>;
  /** The file appears whole or not at all. */
  write: (path: string, bytes: Bytes) => Promise<void>;
  /** Moves in a temporary file that the camera or another library made. */
  moveIn: (uri: string, path: string) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => number;
  formPart: (path: string, type: string) => Blob;
}

export interface Keychain {
  readToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface Shutter {
  takePictureAsync: (options: CameraPictureOptions) => Promise<{ uri: string }>;
}

export type CameraPreviewProps = CameraViewProps & { shutterRef?: Ref<Shutter> };

export interface Camera {
  Preview: ComponentType<CameraPreviewProps>;
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export interface Picker {
  /** Gives a temporary file's address, or null when nothing was chosen. */
  chooseImage: () => Promise<string | null>;
}

export interface CopyOptions {
  /** In pixels. A smaller picture keeps its size. */
  longSide: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ResizeOptions extends CopyOptions {
  format: "jpeg" | "png";
}

export interface Crop extends Pick<CopyOptions, "quality"> {
  /** In the picture's pixels. What lies outside the picture comes out black. */
  region: Frame;
  /** The region is stretched to this. */
  size: Size;
  /** Makes it gray, with light and dark swapped. */
  invert?: boolean;
  /** A Gaussian blur's sigma, in the crop's own pixels. */
  blur?: number;
}

export interface StampOptions extends Pick<CopyOptions, "quality"> {
  small: CopyOptions;
}

export interface Stamped {
  full: Bytes;
  small: Bytes;
  /** Of the photo without its stamp. */
  measured: PhotoQuality;
}

/** Each call decodes its picture once, and whatever it encodes is a JPEG. */
export interface Drawing {
  crop: (picture: Bytes, crops: Crop[]) => Promise<Bytes[]>;
  stamp: (picture: Bytes, text: string, options: StampOptions) => Promise<Stamped>;
}

export interface Images extends Drawing {
  /** An upright copy in a temporary file. Low memory fails it just as a file that is no image does. */
  resize: (uri: string, options: ResizeOptions) => Promise<Size & { uri: string }>;
  clearCache: () => Promise<unknown>;
}

export interface DateInputProps {
  label: string;
  value: Date;
  earliest?: Date;
  scheme: "light" | "dark";
  onChange: (date: Date) => void;
  /** The date as the app writes it, for a platform whose picker is only a dialog. */
  children: ReactNode;
}
