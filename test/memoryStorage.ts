const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/**
 * A KeyValueStorage with Android's limits: a value over 2 MB can be written but not read, and the
 * total is capped. `beforeWrite` and `afterWrite` can throw to inject a failure.
 */
export function createMemoryStorage(entries = {}, { capacityBytes = Infinity } = {}) {
  const values = new Map(Object.entries(entries));
  const getByteLength = (text) => Buffer.byteLength(text ?? '');
  let usedBytes = [...values.values()].reduce((total, value) => total + getByteLength(value), 0);

  function applyWrite(key, value) {
    storage.beforeWrite(key);
    const nextUsedBytes = usedBytes + getByteLength(value) - getByteLength(values.get(key));
    if (nextUsedBytes > capacityBytes) throw new Error('database or disk is full');
    usedBytes = nextUsedBytes;
    storage.writtenBytes += getByteLength(value);
    if (value === null) values.delete(key);
    else values.set(key, value);
    storage.afterWrite(key);
  }

  const storage = {
    values,
    readBytes: 0,
    writtenBytes: 0,
    beforeWrite: (_key) => {},
    afterWrite: (_key) => {},
    async getItem(key) {
      const byteLength = getByteLength(values.get(key));
      if (byteLength > ANDROID_READ_LIMIT_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      storage.readBytes += byteLength;
      return values.get(key) ?? null;
    },
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => applyWrite(key, value),
    removeItem: async (key) => applyWrite(key, null),
  };
  return storage;
}

/** Makes every later write reject. Returns a function that ends the fault. */
export function failWrites(storage, keyPrefix = '') {
  storage.beforeWrite = (key) => {
    if (key.startsWith(keyPrefix)) throw new Error('database or disk is full');
  };
  return () => {
    storage.beforeWrite = () => {};
  };
}
