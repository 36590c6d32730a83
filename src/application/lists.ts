/** The items of each key, in order. Hermes lacks `Map.groupBy`. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item of each key, in order. */
export const uniqueBy = <Item>(items: Item[], keyOf: (item: Item) => unknown) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

/** The list with this item added, or without it if it was there. */
export const toggled = <Item>(items: Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
