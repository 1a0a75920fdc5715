import type { NodeDevice } from './devices';
import { openJournal } from '../../src/core/account/open-journal';
import { journalKeysOf, type AccountKey } from '../../src/core/formats/encryption/keys';
import type { Journal } from '../../src/core/model/journal';
import { createApi } from '../../src/core/sync/api/api';

/** The real journal on a device, with no account around it. */
export const journalOn = async (device: NodeDevice): Promise<Journal> =>
  openJournal({
    ...device,
    databaseKey: new Uint8Array(32).fill(7),
    notaryId: '00000000-0000-4000-8000-000000000001',
    keys: await journalKeysOf(device.cryptography, new Uint8Array(32).fill(1) as AccountKey),
    api: createApi(device.transport),
  });
