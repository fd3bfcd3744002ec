import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readStampFont(): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(Inter_700Bold);
  // Android unpacks it into a cache that a full phone empties, and only a new Asset looks again.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri ?? uri).base64();
}
