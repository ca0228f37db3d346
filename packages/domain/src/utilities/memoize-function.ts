/** Caches every result of `calculate` for the lifetime of the returned function. */
export function memoizeFunction<Key, Value>(calculate: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = calculate(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
