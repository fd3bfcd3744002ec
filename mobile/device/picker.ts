import * as ImagePicker from "expo-image-picker";
import type { Picker } from "./types";

type Outcome = ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null;

const uriOf = (outcome: Outcome) =>
  outcome && "assets" in outcome ? (outcome.assets?.[0]?.uri ?? null) : null;

export const picker: Picker = {
  takePhoto: () => ImagePicker.launchCameraAsync({ mediaTypes: "images" }).then(uriOf),
  recoverPhoto: () => ImagePicker.getPendingResultAsync().then(uriOf),
  chooseImage: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" }).then(uriOf),
};
