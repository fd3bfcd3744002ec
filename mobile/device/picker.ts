import { launchImageLibraryAsync } from "expo-image-picker";
import type { Picker } from "./types";

export const picker: Picker = {
  async chooseImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0]?.uri ?? null;
  },
};
