const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/**
 * AsyncStorage with a phone's faults on demand: Android's size limits, a full disk, failed and slow
 * calls, and a kill after any write. Only a write to one key is atomic, as on iOS.
 */
export function fakeStorage(initial = {}) {
  const values = new Map(Object.entries(initial));
  const sizes = new Map([...values].map(([key, value]) => [key, Buffer.byteLength(value)]));
  let used = [...sizes.values()].reduce((sum, size) => sum + size, 0);

  const write = (key, value) => {
    if (store.writesLeft-- <= 0) throw new Error('killed');
    const size = value === null ? 0 : Buffer.byteLength(value);
    const after = used + size - (sizes.get(key) ?? 0);
    if (after > store.capacity && size > 0) throw new Error('database or disk is full');
    used = after;
    sizes.set(key, size);
    store.bytesWritten += size;
    store.written.push(key);
    if (value === null) values.delete(key);
    else values.set(key, value);
  };

  const store = {
    values,
    capacity: Infinity,
    writesLeft: Infinity,
    failingReads: 0,
    /** Every call waits for it, so a test can hold the store still. */
    gate: undefined,
    bytesWritten: 0,
    written: [],
    read: [],
    used: () => used,
    snapshot: () => Object.fromEntries(values),

    async getItem(key) {
      await store.gate;
      if (store.failingReads-- > 0) throw new Error('read failed');
      if (sizes.get(key) > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      store.read.push(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      await store.gate;
      write(key, value);
    },
    async removeItem(key) {
      await store.gate;
      write(key, null);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}
