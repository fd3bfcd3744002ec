import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/device/types";

const LARGE_FROM_LENGTH = 20_000;

const addressOf = (key: string) => `/${encodeURIComponent(key)}`;
export const keyOf = ({ url }: Request) => decodeURIComponent(new URL(url).pathname.slice(1));

/** AsyncStorage holds 5 MB in a browser and 200 on a phone, so large values go to cache storage. */
export async function openBrowserStorage(): Promise<KeyValueStorage> {
  const cache = await caches.open("storage");
  const largeKeys = new Set((await cache.keys()).map(keyOf));

  const getItem = async (key: string) =>
    largeKeys.has(key)
      ? ((await cache.match(addressOf(key)))?.text() ?? null)
      : AsyncStorage.getItem(key);

  async function removeLarge(key: string) {
    if (largeKeys.delete(key)) await cache.delete(addressOf(key));
  }

  return {
    getAllKeys: async () => [...new Set([...(await AsyncStorage.getAllKeys()), ...largeKeys])],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),

    async setItem(key, value) {
      if (value.length < LARGE_FROM_LENGTH) {
        await AsyncStorage.setItem(key, value);
        return removeLarge(key);
      }
      await cache.put(addressOf(key), new Response(value));
      largeKeys.add(key);
      await AsyncStorage.removeItem(key);
    },

    removeItem: (key) => AsyncStorage.removeItem(key).then(() => removeLarge(key)),
  };
}
