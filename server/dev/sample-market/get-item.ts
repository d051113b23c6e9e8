/** Returns `items[index]`, and throws where the plain lookup would give undefined. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index (${index}) is outside an array of length ${items.length}`);
  }
  return item;
}
