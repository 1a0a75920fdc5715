import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { ownRecords } from './own-records';
import { nodeDevice } from '../../../dev/node/devices';
import { journalOn } from '../../../dev/node/journal';
import { REQUEST } from '../rules/requests/request';

test('the private records hold the request log, and no file for what the notary does not have', async () => {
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
  await ownRecords(journal, '2027-01-08').produce(async (chunk) => void chunks.push(chunk));
  await journal.close().finally(device.discard);

  const files = unzipSync(Buffer.concat(chunks));
  expect(Object.keys(files)).toHaveLength(2);
  expect(strFromU8(files['sealbook-requests.csv'])).toContain('Yolo Superior Court');
});
