import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { uploadSamples } from '../../../../dev/node/upload-samples';
import { startScratchServer } from '../../../../dev/server/start';
import { fromUtf8 } from '../../bytes';
import { findableOf } from '../../model/search';
import { matches, queryOf } from '../../rules/search';
import { dropRequest, on, openOffice } from '../__tests__/office';

const { newPhone, server } = openOffice(startScratchServer);

/** Like release 1.0, it sends only some of the tokens, and does not say that they are all. */
const asRelease1 = on('POST /entries/sync', (request, pass) => {
  const uploads = JSON.parse(request.body).map(({ allTokens, otherDates, searchTokens, ...upload }) => ({
    ...upload,
    searchTokens: searchTokens.slice(0, 20),
  }));
  return pass({ ...request, body: JSON.stringify(uploads) });
});

async function find(source, filter, page = { order: 'oldest', limit: 50 }, pages = 3) {
  const { items, next } = await source.summaries(filter, page);
  const rest = next && pages > 1 ? await find(source, filter, { ...page, after: next }, pages - 1) : [];
  return [...items.map(({ seq }) => seq), ...rest];
}

const unindexed = async ({ journal }) =>
  (await server().database.query('SELECT seq FROM unindexed WHERE notary_id = $1', [journal.notaryId]))
    .length;

async function leaveOpen(phone) {
  phone.journal.sync.start();
  while ((await unindexed(phone)) > 0) await setImmediate();
}

/** How many entries the viewer fetched to answer. */
async function costOf(phone, search) {
  let fetched = 0;
  phone.line.meddle = on('GET /entries?', async (_request, pass) => {
    const answer = await pass();
    fetched += JSON.parse(fromUtf8(answer.body)).entries.length;
    return answer;
  });
  await search();
  phone.line.meddle = undefined;
  return fetched;
}

test('the phone, the viewer and a plain reading agree, before and after the phone completes the tokens', async () => {
  const phone = await newPhone();
  let batches = 0;
  phone.line.meddle = (request, pass) => (batches++ % 3 === 1 ? pass() : asRelease1(request, pass));
  await uploadSamples(phone.device, { count: 600 });
  phone.line.meddle = undefined;
  await phone.sync();
  const everything = async () => (await phone.journal.entries({}, { order: 'oldest', limit: 600 })).items;
  const records = (await everything()).map(({ record }) => record);
  for (const { id, signers, deviceSeq } of records.filter((record) => record.deviceSeq % 37 === 20)) {
    const fields = [{ ownerId: signers[0].id, key: 'lastName', value: 'Zyzzyva' }];
    await phone.journal.correct(id, { text: 'Misheard.', ...(deviceSeq % 2 ? { fields } : { void: true }) });
  }
  await phone.sync();
  const entries = (await everything()).map(findableOf);

  const textsOf = ({ signers: [signer], documents, place, notes, deviceSeq }) =>
    [signer.firstName, signer.lastName, signer.idNumber, signer.street, signer.phone, signer.idIssued]
      .concat(documents[0].title, place, notes, `${deviceSeq}`, `#${deviceSeq}`, 'Zyzzyva', 'misheard')
      .filter(Boolean);
  const text = fc.constantFrom(...records).chain((record) => {
    const start = fc
      .tuple(fc.constantFrom(...textsOf(record)), fc.integer({ min: 1, max: 14 }))
      .map(([whole, length]) => whole.slice(0, length));
    return fc.array(start, { maxLength: 2 }).map((starts) => starts.join(' '));
  });
  const seldom = (...values) =>
    fc.oneof(...[[undefined], [undefined], [undefined], values].map((each) => fc.constantFrom(...each)));
  const date = seldom(...records.map(({ localDate }) => localDate));
  const filters = fc.record({
    ...{ text, from: date, to: date },
    act: seldom('jurat', 'acknowledgment', 'protest'),
    status: seldom('void', 'corrected', 'completed'),
  });
  const pages = fc.record({
    order: fc.constantFrom('newest', 'oldest'),
    limit: fc.integer({ min: 1, max: 15 }),
  });

  let fruitful = 0;
  const agreeWith = (viewer) =>
    fc.asyncProperty(filters, pages, async (filter, page) => {
      const query = queryOf(filter);
      const seqs = entries.filter((entry) => matches(query, entry)).map(({ seq }) => seq);
      const expected = (page.order === 'newest' ? seqs.reverse() : seqs).slice(0, 3 * page.limit);
      expect(await find(phone.journal, filter, page)).toEqual(expected);
      expect(await find(viewer, filter, page)).toEqual(expected);
      if (expected.length > 0) fruitful++;
    });

  const early = await phone.viewer();
  await fc.assert(agreeWith(early), { seed: 7, numRuns: 40 });
  expect(await costOf(phone, () => find(early, { text: 'zyzzyva' }))).toBeLessThan(20);

  await leaveOpen(phone);
  const later = await phone.viewer();
  expect(await costOf(phone, () => find(later, { text: 'zyzzyva' }))).toBe(8);
  expect(await costOf(phone, () => find(later, { status: 'void' }))).toBe(8);
  await fc.assert(agreeWith(later), { seed: 8, numRuns: 40 });
  expect(fruitful).toBeGreaterThan(30);
}, 120_000);

test('an open viewer finds what an older phone sends later, and each correction as it comes', async () => {
  const phone = await newPhone();
  const viewer = await phone.viewer();
  expect(await find(viewer, { text: 'parrot' })).toEqual([]);

  phone.line.meddle = asRelease1;
  const { record } = await phone.notarize('Adams', { notes: 'A parrot was present.' });
  await phone.sync();
  expect(await find(viewer, { text: 'parrot' })).toEqual([1]);

  await phone.journal.correct(record.id, { text: 'It was a macaw.' });
  await phone.sync();
  expect(await find(viewer, { text: 'adams macaw' })).toEqual([1]);
});

test('tokens stand for the entry as the server has it, not for a correction that is still on the phone', async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Adams');
  await phone.journal.correct(record.id, { text: 'Entered twice.', void: true });
  await phone.sync();

  phone.line.meddle = on('GET /search/unindexed', async (_request, pass) => {
    phone.line.meddle = on(`POST /entries/${record.id}`, dropRequest);
    await phone.journal.correct(record.id, { text: 'It was not.', void: false });
    return pass();
  });
  await leaveOpen(phone);
  expect(await find(phone.journal, { status: 'void' })).toEqual([]);
  expect(await find(await phone.viewer(), { status: 'void' })).toEqual([1]);
});

test('a typed number reaches the server only if an entry has it', async () => {
  const phone = await newPhone();
  await phone.notarize('Adams');
  await phone.sync();
  const viewer = await phone.viewer();
  for (const text of ['1', '4567']) await find(viewer, { text });
  expect(phone.line.requests.flatMap(({ path }) => path.match(/seqs=\d+/) ?? [])).toEqual(['seqs=1']);
});
