import type { DocumentPackage, Profile } from '../settings';
import type { TemplateField } from '../template';
import type { Shape } from './versioned';

/** No field's key or package's id is empty. */
const ORDER = '';

function listShape<Item>(keyOf: (item: Item) => string, nameOf: (item: Item) => string): Shape<Item[]> {
  const sharedOrder = (one: unknown, other: unknown) =>
    (one as string[]).filter((key) => (other as string[]).includes(key)).join();
  return {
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

const isYear = (key: string) => /^\d+$/.test(key);

const profileShape: Shape<Profile> = {
  split: ({ mileageRates, ...fields }) => ({ ...fields, ...mileageRates }),
  join(parts) {
    const those = (areYears: boolean) =>
      Object.fromEntries(Object.entries(parts).filter(([key]) => isYear(key) === areYears));
    return { ...those(false), mileageRates: those(true) } as Profile;
  },
  describe: (key) => (isYear(key) ? `the mileage rate for ${key}` : 'your commission'),
};

/** A phone on release 1.0 merges these three too, so their parts stay as it has them. */
export const SETTING_SHAPES = new Map<string, Shape>([
  ['profile', profileShape],
  [
    'template',
    listShape<TemplateField>(
      ({ key }) => key,
      ({ label }) => label,
    ),
  ],
  [
    'packages',
    listShape<DocumentPackage>(
      ({ id }) => id,
      ({ name }) => name,
    ),
  ],
]);
