/** The start of the sorted list. It sorts only the items that are still in the running. */
export function firstInOrder<Item>(
  items: Iterable<Item>,
  order: (a: Item, b: Item) => number,
  limit: number,
): Item[] {
  let kept: Item[] = [];
  let lastPlace: Item | undefined;
  for (const item of items) {
    if (lastPlace !== undefined && order(item, lastPlace) >= 0) continue;
    kept.push(item);
    if (kept.length < 2 * limit) continue;
    kept = kept.sort(order).slice(0, limit);
    lastPlace = kept.at(-1);
  }
  return kept.sort(order).slice(0, limit);
}
