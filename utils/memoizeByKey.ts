/** Returns a function that calls `computeValue` once per key. Nothing is evicted, so the set of keys must be small. */
export function memoizeByKey<Key, Value extends object>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}
