/** Storage in memory, whose reads and writes can be made to fail. */
export function fakeStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    failsReads: false,
    failsWrites: false,
    async getItem(key: string) {
      if (storage.failsReads) {
        throw new Error('The read failed');
      }
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.failsWrites) {
        throw new Error('The disk is full');
      }
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
  };
  return storage;
}
