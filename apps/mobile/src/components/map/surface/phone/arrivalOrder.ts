/**
 * Keeps each item where it first appeared, and puts new ones last. On Android, react-native-maps
 * loses track of a child when another is inserted before it, and leaves it on the map for good.
 */
export function inOrderOfArrival<Item>(
  keyOf: (item: Item) => string,
): (items: readonly Item[]) => Item[] {
  const known = new Map<string, Item>();
  return (items) => {
    const present = new Map(items.map((item) => [keyOf(item), item]));
    for (const key of known.keys()) if (!present.has(key)) known.delete(key);
    for (const [key, item] of present) known.set(key, item);
    return [...known.values()];
  };
}
