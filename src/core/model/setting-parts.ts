import type { Profile, SettingName, Settings } from './settings';

/** A setting as the pieces that two devices can change without disturbing each other, by key. */
export type Parts = Record<string, unknown>;

export interface Shape<Value> {
  /** What the notary calls the whole. */
  title: string;
  split(value: Value): Parts;
  join(parts: Parts): Value;
  /** What the notary calls one part. Undefined for a difference not worth a notice. */
  describe(key: string, kept: unknown, lost: unknown): string | undefined;
}

/** No field's key or package's id is empty. */
const ORDER = '';

function listShape<Item>(
  title: string,
  keyOf: (item: Item) => string,
  nameOf: (item: Item) => string,
): Shape<Item[]> {
  const sharedOrder = (one: unknown, other: unknown) =>
    (one as string[]).filter((key) => (other as string[]).includes(key)).join();
  return {
    title,
    split: (items) => ({
      [ORDER]: items.map(keyOf),
      ...Object.fromEntries(items.map((item) => [keyOf(item), item])),
    }),
    join({ [ORDER]: order = [], ...items }) {
      const keys = new Set([...(order as string[]), ...Object.keys(items)]);
      return [...keys].flatMap((key) => (items[key] ? [items[key] as Item] : []));
    },
    describe(key, kept, lost) {
      if (key !== ORDER) return `“${nameOf((lost ?? kept) as Item)}”`;
      return sharedOrder(kept, lost) === sharedOrder(lost, kept) ? undefined : 'the order';
    },
  };
}

export const SHAPES: { [Name in SettingName]: Shape<Settings[Name]> } = {
  profile: {
    title: 'profile',
    split: ({ commission, mileageRates }) => ({ commission, ...mileageRates }),
    join: ({ commission, ...mileageRates }) => ({ commission, mileageRates }) as Profile,
    describe: (key) => (key === 'commission' ? 'your commission' : `the mileage rate for ${key}`),
  },
  template: listShape(
    'template',
    ({ key }) => key,
    ({ label }) => label,
  ),
  packages: listShape(
    'packages',
    ({ id }) => id,
    ({ name }) => name,
  ),
};
