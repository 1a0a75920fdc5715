import { Mutex } from 'async-mutex';

import { fetchItems, openItem } from './encrypted-item';
import type { ItemName, StoredItem } from '../../formats/wire/items';
import { SETTING } from '../../formats/wire/settings';
import { listCommissions, type ListedCommission } from '../../model/commissions';
import {
  listOf,
  readItem,
  readOrRefuse,
  savedByNewerApp,
  sortKeyOf,
  type ItemReader,
} from '../../model/items';
import { SETTING_SCHEMAS, type Profile } from '../../model/settings';
import { isRefusal } from '../api/api';
import type { JournalAccess } from '../context';

interface Fetched {
  after: number;
  mark?: string;
  /** Null for one that is deleted, and undefined for one that did not open. */
  values: Map<string, unknown>;
}

async function valueOf(access: JournalAccess, item: StoredItem): Promise<unknown> {
  const copy = await openItem(access, item);
  return typeof copy === 'string' ? undefined : copy.value;
}

/** A damaged one counts as none. */
async function fetchValue(access: JournalAccess, name: ItemName): Promise<unknown> {
  const [item] = (await fetchItems(access.api, name)).items;
  const copy = item && (await openItem(access, { ...item, ...name }));
  if (copy === 'newer') throw savedByNewerApp();
  return copy === 'damaged' ? undefined : copy?.value;
}

export const fetchProfile = async (access: JournalAccess): Promise<Profile | undefined> =>
  readOrRefuse(SETTING_SCHEMAS.profile, await fetchValue(access, { kind: SETTING, id: 'profile' }));

export async function fetchCommissions(access: JournalAccess): Promise<ListedCommission[]> {
  const fetchList = async (id: 'commissions' | 'earlierCommissions') =>
    SETTING_SCHEMAS[id].safeParse(await fetchValue(access, { kind: SETTING, id })).data;
  const [profile, commissions, earlierCommissions] = await Promise.all([
    fetchProfile(access),
    fetchList('commissions'),
    fetchList('earlierCommissions'),
  ]);
  return listCommissions({ profile, commissions, earlierCommissions });
}

const compare = (one: string, other: string) => Number(one > other) - Number(one < other);

/** The viewer's. The server cannot sort what it cannot read, so a kind is fetched once, and then only its changes. */
export function remoteItems(access: JournalAccess): ItemReader {
  const kinds = new Map<string, Fetched>();
  const fetching = new Mutex();

  async function fetchKind(
    kind: string,
    known: Fetched = { after: 0, values: new Map() },
  ): Promise<unknown[]> {
    const { after, mark, values } = known;
    const page = await fetchItems(access.api, { kind, after, mark });
    await Promise.all(
      page.items.map(async (item) => values.set(item.id, await valueOf(access, { ...item, kind }))),
    );
    const fetched = { after: page.items.at(-1)?.position ?? after, mark: page.mark ?? undefined, values };
    kinds.set(kind, fetched);
    return page.more && fetched.after > after
      ? fetchKind(kind, fetched)
      : [...values.values()].filter((value) => value !== null);
  }

  const currentValues = (kind: string) =>
    fetching.runExclusive(() =>
      fetchKind(kind, kinds.get(kind)).catch((error: unknown) =>
        isRefusal(error, 'forked') ? fetchKind(kind) : Promise.reject(error),
      ),
    );

  return {
    find: async (kind, id) => readOrRefuse(kind.schema, await fetchValue(access, { kind: kind.name, id })),

    async list(kind, { from = '', to, descending, limit } = {}) {
      const stored = await currentValues(kind.name);
      const read = stored.flatMap((value) => readItem(kind, value) ?? []);
      const found = read
        .map((value) => ({ value, key: sortKeyOf(kind, value) }))
        .filter(({ key }) => key >= from && key <= (to ?? key))
        .sort((one, other) => compare(one.key, other.key) || compare(one.value.id, other.value.id))
        .map(({ value }) => value);
      return listOf(descending ? found.reverse() : found, stored.length - read.length, limit);
    },
  };
}
