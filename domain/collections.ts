export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Replaces `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a stably sorted copy, ascending by each key in turn. */
export function sortBy<Item>(items: readonly Item[], ...keyGetters: ((item: Item) => string | number)[]): Item[] {
  return [...items].sort((left, right) => {
    for (const getKey of keyGetters) {
      const leftKey = getKey(left);
      const rightKey = getKey(right);
      if (leftKey !== rightKey) return leftKey < rightKey ? -1 : 1;
    }
    return 0;
  });
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

/** Replaces the iterator helper `map`, which Hermes lacks. */
export function* mapLazily<Item, Result>(items: Iterable<Item>, convert: (item: Item) => Result): Generator<Result> {
  for (const item of items) yield convert(item);
}
