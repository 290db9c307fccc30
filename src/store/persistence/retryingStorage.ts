import type { Storage } from '../../services/storage';

export interface RetryingStorage extends Storage {
  /** Tries again whatever is unwritten. Resolves whether everything is now stored. */
  settle(): Promise<boolean>;
}

/**
 * redux-persist forgets a failed write and still resolves `flush`. This keeps each value until it
 * is stored, writes one round at a time, and reports how each went.
 */
export function retryingStorage(
  storage: Storage,
  onSettled: (succeeded: boolean) => void,
): RetryingStorage {
  const unwritten = new Map<string, string>();
  let lastRound = Promise.resolve(true);

  async function write(key: string, value: string): Promise<void> {
    await storage.setItem(key, value);
    if (unwritten.get(key) === value) {
      unwritten.delete(key);
    }
  }

  async function writeAll(): Promise<boolean> {
    const writes = await Promise.allSettled(
      [...unwritten].map(([key, value]) => write(key, value)),
    );
    return writes.every(({ status }) => status === 'fulfilled');
  }

  async function settle(): Promise<boolean> {
    lastRound = lastRound.then(writeAll);
    const succeeded = await lastRound;
    onSettled(succeeded);
    return succeeded;
  }

  return {
    settle,
    async getItem(key) {
      const value = await storage.getItem(key);
      if (value === '') {
        // redux-persist would take this for a new install.
        throw new Error('The stored value is empty');
      }
      return value;
    },
    async setItem(key, value) {
      unwritten.set(key, value);
      await settle();
    },
    removeItem: key => storage.removeItem(key),
  };
}
