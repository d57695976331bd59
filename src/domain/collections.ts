export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<Row extends {id: string}>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** Replaces or appends `changedRows` by id. Returns `rows` itself when there is no change. */
export function upsertRows<Row extends {id: string}>(
  rows: Row[],
  changedRows: Row[],
): Row[] {
  return changedRows.length === 0
    ? rows
    : [...indexById([...rows, ...changedRows]).values()];
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
}

export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue(key);
    cache.set(key, value);
  }
  return value;
}

/** Caches `compute` by the identity of its argument, so that all callers share one result. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return input => getOrCreate(cache, input, compute);
}

/** Caches `compute` by its argument. Nothing is evicted, so the argument must have few values. */
export function memoizeByValue<Input, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new Map<Input, Output>();
  return input => getOrCreate(cache, input, compute);
}
