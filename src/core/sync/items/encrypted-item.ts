import { decrypt, encrypt, isNewerEnvelope, type EncryptedAs } from '../../formats/encryption/envelope';
import type { Keyholder } from '../../formats/encryption/keys';
import { decodeItem, encodeItem, type Versioned } from '../../formats/item';
import { itemPage, pathOf, type ItemName, type ItemPage, type ItemQuery } from '../../formats/wire/items';
import { SETTING } from '../../formats/wire/settings';
import { LIMITS } from '../../limits';
import { timeoutFor, type Api } from '../api/api';

export const fetchItems = (api: Api, query: Partial<ItemQuery>): Promise<ItemPage> =>
  api.json(itemPage, 'GET', '/items', { query, timeoutMs: timeoutFor(LIMITS.recordBytes) });

const encryptedAs = (name: ItemName): EncryptedAs =>
  name.kind === SETTING ? { kind: 'setting', id: name.id } : { kind: 'item', id: pathOf(name) };

export const encryptItem = async (
  { keys, cryptography }: Keyholder,
  name: ItemName,
  copy: Versioned,
): Promise<string> => cryptography.toBase64(await encrypt(keys.content, encryptedAs(name), encodeItem(copy)));

/** One under an unknown key counts as damaged, or a lost phone on a restored server could block it for good. */
export function openItem(
  { keys, cryptography }: Keyholder,
  item: ItemName & { sealed: string },
): Promise<Versioned | 'newer' | 'damaged'> {
  const sealed = cryptography.fromBase64(item.sealed);
  return decrypt(keys.content, encryptedAs(item), sealed).then(decodeItem, () =>
    isNewerEnvelope(sealed) ? 'newer' : 'damaged',
  );
}
