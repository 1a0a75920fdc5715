/** Puts the items that `keys` names in that order. All others keep their places. */
export function reordered<Item>(items: Item[], keys: string[], keyOf: (item: Item) => string): Item[] {
  const placeOf = (item: Item) => keys.indexOf(keyOf(item));
  const moved = items.filter((item) => placeOf(item) >= 0).sort((a, b) => placeOf(a) - placeOf(b));
  return items.map((item) => (placeOf(item) >= 0 && moved.shift()) || item);
}
