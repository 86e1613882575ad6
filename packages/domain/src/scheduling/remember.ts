/** Memoises `compute`. A full cache starts afresh, so callers' input can't grow it without end. */
export function remember<Key, Value extends NonNullable<unknown>>(
  maxEntries: number,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= maxEntries) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}
