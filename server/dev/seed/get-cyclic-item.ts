/** Returns the item at `index` of `items` repeated without end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length} items`);
  return item;
}
