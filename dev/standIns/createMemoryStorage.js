/**
 * An AsyncStorage stand-in. `records` maps keys to values, and a string value is
 * stored as it is. Setting `failures.read` or `failures.write` makes calls reject.
 */
export function createMemoryStorage(records = {}) {
  const items = new Map(
    Object.entries(records).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const failures = {read: false, write: false};

  function throwIfFailing(operation) {
    if (failures[operation]) {
      throw new Error(`Simulated storage ${operation} failure`);
    }
  }

  return {
    items,
    failures,
    async getAllKeys() {
      throwIfFailing('read');
      return [...items.keys()];
    },
    async multiGet(keys) {
      throwIfFailing('read');
      return keys.map((key) => [key, items.get(key) ?? null]);
    },
    async multiSet(entries) {
      throwIfFailing('write');
      entries.forEach(([key, value]) => items.set(key, value));
    },
    async multiRemove(keys) {
      throwIfFailing('write');
      keys.forEach((key) => items.delete(key));
    },
  };
}
