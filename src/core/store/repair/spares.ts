import { sql } from 'drizzle-orm';

import { keysOfImages } from '../../formats/encryption/images';
import { decodeOwnRecord } from '../../formats/records/decode';
import { imagesNamedBy } from '../../model/record-bytes';
import { among, type Database } from '../database/database';
import { images, spareImages } from '../database/schema';

/** Apart from Submit, which would be slower for it, and only for entries that a round has left behind. */
export async function spareUnsentImages(database: Database): Promise<void> {
  const unsent = await database.read((tables) =>
    tables.selectRows<[number, Uint8Array]>(
      `select ref, spare from outbox
       where kind = 'entry' and spare is not null and ref not in (select ref from spare_images)`,
    ),
  );
  for (const [ref, bytes] of unsent) {
    const keys = keysOfImages(imagesNamedBy(decodeOwnRecord(bytes)));
    await database.write((tables) =>
      tables.run(sql`
        insert or ignore into ${spareImages} select ref, key, sealed from outbox cross join ${images}
        where ref = ${ref} and ${among(images.key, keys)}`),
    );
  }
}
