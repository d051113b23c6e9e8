export function appendToGroup<Item, Key>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    appendToGroup(groups, getKey(item), item);
  }
  return groups;
}

/** Of several items with one symbol, the last is kept. */
export function indexBySymbol<Item extends { symbol: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.symbol, item]));
}

export function listSymbols(items: { symbol: string }[]): string[] {
  return [...new Set(items.map(({ symbol }) => symbol))];
}

/** The last batch may hold fewer than `batchSize` items. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
