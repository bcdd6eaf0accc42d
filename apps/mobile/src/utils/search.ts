const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The items whose name holds the typed text, whatever its case and accents. */
export function matching<Item>(
  items: readonly Item[],
  typed: string,
  nameOf: (item: Item) => string,
): readonly Item[] {
  const sought = plain(typed.trim());
  return sought ? items.filter((item) => plain(nameOf(item)).includes(sought)) : items;
}
