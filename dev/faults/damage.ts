import type { Phone } from './phone';
import type { World } from './world';
import { readSavedAccount } from '../../src/core/account/saved-account';
import { flipBit } from '../node/damage';

/** Those whose loss can be made good. Losing the only copy of something would be a true loss. */
const REDUNDANT_PAGES = `
  with unsent as (
    select exists (select 1 from items where unsynced) as item,
      exists (select 1 from outbox) as record,
      exists (select 1 from loose_images)
        or exists (select 1 from outbox where kind = 'entry' and ref not in (select ref from spare_images)) as image
  )
  select pageno from dbstat, unsent
  where not (name = 'items' and item or name = 'images' and image or name = 'sqlite_schema' and (item or record or image))`;

/** Flips one bit in the file of an app that is not running. Later backups hold all that the file had synced. */
export async function damageFile(world: World, phone: Phone): Promise<void> {
  const { secrets, sqlite, databasePath } = phone.device;
  const saved = await readSavedAccount(secrets);
  if (world.wasRolledBack || phone.wasDamaged || saved?.stage !== 'signed-in' || !(await sqlite.exists()))
    return;

  const { query, close } = await sqlite.open(saved.databaseKey);
  const hasTables = (await query('select 1 from sqlite_schema')).length > 0;
  const pages = hasTables ? await query(REDUNDANT_PAGES) : [];
  await close();
  if (pages.length === 0) return;

  flipBit(databasePath, Number(world.random.pick(pages)));
  phone.wasDamaged = true;
  world.backups = [];
  world.count('damaged files');
}
