import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { ownRecords } from './own-records';
import { nodeDevice } from '../../../dev/node/devices';
import { journalOn } from '../../../dev/node/journal';
import { IMPORT } from '../model/earlier';
import { REQUEST } from '../rules/requests/request';

test('the private records hold the request log, no empty file, and a warning if they are not whole', async () => {
  const device = nodeDevice({});
  const journal = await journalOn(device);
  await journal.items.save(REQUEST, {
    id: randomUUID(),
    kind: 'subpoena',
    requester: 'Yolo Superior Court',
    receivedOn: '2027-01-05',
    state: 'CA',
    answers: [],
  });
  const chunks = [];
  const file = ownRecords(journal, device.clock);
  await file.produce(async (chunk) => void chunks.push(chunk));
  expect(file.remark()).toEqual({ message: 'It holds 2 spreadsheets.', warns: false });

  const day = '2025-03-07';
  await journal.items.save(IMPORT, {
    ...{ id: randomUUID(), fileName: 'cut-off.csv', fingerprint: 'a'.repeat(64), headings: [], leftOut: [] },
    ...{ importedOn: day, from: day, to: day, rowCount: 1, partIds: [randomUUID()] },
  });
  await file.produce(async () => {});
  expect(file.remark()).toEqual({ message: expect.stringContaining('left out'), warns: true });
  await journal.close().finally(device.discard);

  const files = unzipSync(Buffer.concat(chunks));
  expect(Object.keys(files)).toHaveLength(2);
  expect(strFromU8(files['sealbook-requests.csv'])).toContain('Yolo Superior Court');
});
