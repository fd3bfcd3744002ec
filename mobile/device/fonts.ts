import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";
import type { FontWeight } from "./types";

const FONTS = { regular: Inter_400Regular, bold: Inter_700Bold };

/** Where a bundled font can be read as a file. */
export async function fontUri(weight: FontWeight): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(FONTS[weight]);
  // Android unpacks it into a cache that a full phone empties, and only a new Asset looks again.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return localUri ?? uri;
}
