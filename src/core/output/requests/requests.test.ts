import { parse } from 'papaparse';

import { answerOf } from './copy-answer';
import { requestLogCsv } from './log-csv';
import { barToLetter, placesToCheck } from './no-entry';
import { noEntryLetter } from './no-entry-letter';
import { newerApp } from '../../../../dev/node/newer-app';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { newDraft } from '../../model/draft';
import { PAPER_BOOK } from '../../model/earlier';
import { readEarlierJournal } from '../../rules/imports/read';
import { saveImport } from '../../rules/imports/save';
import { logAnswer } from '../../rules/requests/answer';
import { newRequest } from '../../rules/requests/form';
import { OPEN_REQUESTS, REQUEST } from '../../rules/requests/request';
import { dropRequest, openOffice } from '../../sync/__tests__/office';
import { copyRequest } from '../print/__tests__/printed';
import { makeCopy } from '../print/copy';

const { newPhone } = openOffice(startMemoryServer);

const asking = (more = {}) => ({
  ...newRequest(crypto.randomUUID(), 'CA', '2026-04-01'),
  ...{ requester: 'Pat <Reed>', signer: 'Margaret A. Chen, Jr.', from: '2026-03-01', to: '2026-03-31' },
  ...more,
});
const letter = async ({ journal, device }, request, checked = []) =>
  (await noEntryLetter({ journal, clock: device.clock }, request, checked)).parts[0];
const log = async ({ journal }) =>
  parse(await requestLogCsv(journal.items), { header: true, skipEmptyLines: true }).data;

test('the letter waits until the notary has looked at each entry under that surname in that period', async () => {
  const phone = await newPhone();
  await phone.notarize('Chen', { at: '2026-02-10T12:00:00' });
  await phone.notarize('Adams', { at: '2026-03-10T12:00:00' });
  expect(await letter(phone, asking())).toMatch(
    /Pat &#60;Reed[^]*found no entry[^]*Margaret A. Chen[^]*Mar 1, 2026/,
  );

  await phone.notarize('Chen', { at: '2026-03-11T12:00:00', declinedReason: 'No ID' });
  await expect(letter(phone, asking())).rejects.toThrow('Look here first: Entry 3: Chen.');
  expect(await letter(phone, asking(), ['Entry 3: Chen'])).toContain('found no entry');
});

test.each([
  { signer: 'Maria Garcia Lopez' },
  { signer: 'Maria Garcia-Lopez' },
  { signer: 'Maria Garcia Living Trust' },
  { signer: 'Garcia Maria' },
  { signer: undefined, document: 'POA' },
])('the letter waits for an entry that the request words otherwise: %j', async (sought) => {
  const phone = await newPhone();
  const signers = [{ firstName: 'Maria', middleName: undefined, lastName: 'Garcia' }];
  await phone.record({ at: '2026-03-10T12:00:00', signers, documents: ['Power of Attorney'] });
  await expect(letter(phone, asking(sought))).rejects.toThrow('Entry 1: ');
});

test('the letter warns of a paper book, an imported row or a signed draft', async () => {
  const phone = await newPhone();
  const { items, drafts } = phone.journal;
  const randomId = () => crypto.randomUUID();
  const book = {
    id: randomId(),
    name: 'Book 2',
    from: '2025-06-01',
    to: '2026-03-01',
    keptAt: 'Office safe',
  };
  await items.save(PAPER_BOOK, book);
  const file = await readEarlierJournal('Date,Signer,Act\n3/20/2026,Noor Haddad,Jurat');
  await saveImport(
    { ...file, fileName: 'old.csv', fingerprint: 'a'.repeat(64) },
    { items, randomId, report() {}, today: '2026-04-01' },
  );
  expect(await placesToCheck(phone.journal, asking({ from: '2026-03-21' }))).toEqual([]);

  await drafts.save({ ...newDraft(randomId()), people: [{ id: randomId(), signing: {} } as never] });
  await expect(letter(phone, asking())).rejects.toThrow(
    'Paper book: Book 2; 1 imported row in this period; 1 signed draft.',
  );
});

test('there is no letter while a restore is unfinished or a record is unread, and a failed sync is a warning', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  await phone.sync();
  const second = await newPhone(phone);
  await expect(letter(second, asking())).rejects.toThrow('doesn’t have every entry yet');
  await second.sync();
  expect(barToLetter(asking(), second.status())).toBeUndefined();

  second.line.meddle = dropRequest;
  await second.journal.sync.now();
  await expect(letter(second, asking())).rejects.toThrow('Any other phone');

  await (await newerApp(phone.device)).entry({});
  await phone.sync();
  await expect(letter(phone, asking())).rejects.toThrow('Update Sealbook');
});

test('the log holds only what the notary said was given, and keeps two phones’ answers', async () => {
  const phone = await newPhone();
  expect(await requestLogCsv(phone.journal.items)).toBeUndefined();
  const entry = await phone.notarize('Adams', { documents: ['Power of Attorney for Margaret Chen'] });
  const made = () => ({
    id: crypto.randomUUID(),
    ...answerOf(makeCopy(copyRequest(entry, [1], ['idNumber'])), 1),
  });
  const request = asking({ requester: '=Pat', signer: undefined });
  const { items } = phone.journal;

  await logAnswer(items, request, made());
  await logAnswer(items, request, made());
  expect((await items.list(REQUEST, OPEN_REQUESTS)).items[0].answers).toHaveLength(1);
  expect(await log(phone)).toMatchObject([{ 'Who asked': "'=Pat", Due: '2026-04-22', 'What was given': '' }]);

  await phone.sync();
  const second = await newPhone(phone);
  await second.sync();
  await logAnswer(items, request, { ...made(), givenOn: '2026-04-02' });
  await logAnswer(second.journal.items, request, {
    id: crypto.randomUUID(),
    what: 'Book 2',
    givenOn: '2026-04-03',
  });
  for (const each of [phone, second, phone]) await each.sync();

  expect((await log(phone)).sort((one, other) => one.Given.localeCompare(other.Given))).toMatchObject([
    { 'What was given': 'Certified copy of line 1.1', 'Details added': 'ID number', Withheld: '2 words' },
    { 'What was given': 'Book 2', Given: '2026-04-03' },
  ]);
  expect((await items.list(REQUEST, OPEN_REQUESTS)).items).toEqual([]);
  expect(await requestLogCsv(items)).toContain('Power of Attorney for [withheld]');
});
