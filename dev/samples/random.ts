import { v4 as uuid } from 'uuid';

/** The same seed always gives the same draws. */
export interface Random {
  /** Both ends included. */
  int(least: number, most: number): number;
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  digits(count: number): string;
  id(): string;
}

export function seededRandom(seed: number): Random {
  const scramble = (value: number) => {
    value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return (value ^ (value >>> 16)) >>> 0;
  };
  const stream = scramble(seed + 0x9e3779b9);
  let draws = 0;
  const next = () => scramble(scramble(++draws) ^ stream) / 2 ** 32;
  const int = (least: number, most: number) => least + Math.floor(next() * (most - least + 1));

  return {
    int,
    between: (least, most) => least + next() * (most - least),
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[int(0, items.length - 1)] as Item,
    digits: (count) => Array.from({ length: count }, () => int(0, 9)).join(''),
    id: () => uuid({ random: Uint8Array.from({ length: 16 }, () => int(0, 255)) }),
  };
}
