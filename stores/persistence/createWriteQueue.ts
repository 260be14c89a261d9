import type { KeyValueStorage } from "@/services/keyValueStorage";

/** Produces the text to store, or null to remove the key. Called when the write starts. */
type Serializer = () => string | null;

export interface WriteQueue {
  /** Queues a write behind the others. It replaces a queued write of the same key. */
  enqueueWrite(key: string, serialize: Serializer): void;
  /** Retries a failed write. Resolves to whether everything queued has been stored. */
  flushWrites(): Promise<boolean>;
}

/** Writes one key at a time. A failed write stays queued and holds back those behind it. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onResult: (isSaved: boolean) => void,
): WriteQueue {
  const serializersByKey = new Map<string, Serializer>();
  let lastDrain = Promise.resolve(true);

  async function drainQueue(): Promise<boolean> {
    for (const [key, serialize] of serializersByKey) {
      try {
        const text = serialize();
        await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      } catch {
        onResult(false);
        return false;
      }
      if (serializersByKey.get(key) === serialize) serializersByKey.delete(key);
    }
    onResult(true);
    return true;
  }

  function flushWrites(): Promise<boolean> {
    lastDrain = lastDrain.then(drainQueue);
    return lastDrain;
  }

  return {
    enqueueWrite(key, serialize) {
      serializersByKey.set(key, serialize);
      flushWrites();
    },
    flushWrites,
  };
}
