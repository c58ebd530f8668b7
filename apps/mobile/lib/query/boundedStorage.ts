import AsyncStorage from '@react-native-async-storage/async-storage';

type BoundedStorageOptions = {
  keyPrefix: string;
  maxValueBytes: number;
  maxTotalBytes: number;
  /** Keys that are never evicted. They count towards `maxTotalBytes`. */
  pinnedKeys: string[];
};

const encoder = new TextEncoder();

/** AsyncStorage for disposable values: it skips oversized ones and evicts the oldest writes. */
export function createBoundedStorage({
  keyPrefix,
  maxValueBytes,
  maxTotalBytes,
  pinnedKeys,
}: BoundedStorageOptions) {
  // Iteration order is write order.
  const byteCountByKey = new Map<string, number>();

  async function getKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  function getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key).catch(() => null);
  }

  async function removeItem(key: string): Promise<void> {
    byteCountByKey.delete(key);
    await AsyncStorage.removeItem(key);
  }

  function evictOldestValues(): Promise<unknown> {
    let totalBytes = [...byteCountByKey.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const removals = [];
    for (const [key, byteCount] of byteCountByKey) {
      if (totalBytes <= maxTotalBytes) break;
      if (pinnedKeys.includes(key)) continue;
      totalBytes -= byteCount;
      removals.push(removeItem(key));
    }
    return Promise.all(removals);
  }

  async function setItem(key: string, value: string): Promise<void> {
    const byteCount = encoder.encode(value).length;
    if (byteCount > maxValueBytes) return removeItem(key);
    byteCountByKey.delete(key);
    byteCountByKey.set(key, byteCount);
    // A failed write costs only a later download.
    await Promise.allSettled([evictOldestValues(), AsyncStorage.setItem(key, value)]);
  }

  async function entries(): Promise<[string, string][]> {
    const keys = await getKeys();
    const values = await Promise.all(keys.map(getItem));
    return keys.flatMap((key, index): [string, string][] => {
      const value = values[index];
      if (!value) return [];
      byteCountByKey.set(key, encoder.encode(value).length);
      return [[key, value]];
    });
  }

  async function clear(): Promise<void> {
    await Promise.all((await getKeys()).map(removeItem));
  }

  return { getItem, setItem, removeItem, entries, clear };
}
