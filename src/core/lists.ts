export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

export const chunksOf = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const keysOf = <Key extends string>(table: Record<Key, unknown>) => Object.keys(table) as Key[];

/** For work on texts that recur, such as the cells of one column. */
export function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, work(text));
    return results.get(text) as Result;
  };
}

/** The same for objects that are never changed. Each result goes when its object does. */
export function oncePerObject<Input extends object, Result>(work: (input: Input) => Result) {
  const results = new WeakMap<Input, Result>();
  return (input: Input): Result => {
    if (!results.has(input)) results.set(input, work(input));
    return results.get(input) as Result;
  };
}
