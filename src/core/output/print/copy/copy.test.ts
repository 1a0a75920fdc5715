import { CopyChanged, makeCopy } from '.';
import { sectionsToRead } from './sections';
import { newerApp } from '../../../../../dev/node/newer-app';
import { sampleEntry } from '../../../../../dev/samples/entries';
import { REFINANCE_DOCUMENTS } from '../../../../../dev/samples/vocabulary';
import { startMemoryServer } from '../../../../../dev/server/memory/start';
import { addCommission, closeCommission } from '../../../account/commissions';
import { toUtf8 } from '../../../bytes';
import { ADDITIONS } from '../../../model/fields/shape';
import { openOffice } from '../../../sync/__tests__/office';
import { copyRequest, printed } from '../__tests__/printed';

const { newPhone } = openOffice(startMemoryServer);

const named = (firstName, lastName, more = {}) => ({ firstName, middleName: undefined, lastName, ...more });
const [ANN, WILL] = [named('Ann', 'Abara'), named('Will', 'Turner')];

let phone;
beforeEach(async () => void (phone = await newPhone()));

const record = (options = {}) =>
  phone.record({ signers: [ANN, WILL], documents: ['Deed'], notes: undefined, ...options });
const copy = (...choice: Parameters<typeof copyRequest>) => printed(phone, copyRequest(...choice));
async function corrected({ record: { id } }, correction) {
  await phone.journal.correct(id, correction);
  return phone.journal.entry(id);
}

/** Taps the first of each of these words. */
function tapping(choice, ...texts) {
  const passages = sectionsToRead(makeCopy(choice)).flatMap(({ cells }) =>
    cells.flatMap((cell) => cell.passages),
  );
  const taps = { ...choice.taps };
  for (const text of texts) {
    const { key, words } = passages.find((passage) => passage.words.some((word) => word.text === text));
    const at = words.findIndex((word) => word.text === text);
    taps[key] = { ...taps[key], [at]: !words[at].withheld };
  }
  return { ...choice, taps };
}

test('a third person is withheld by default, and a co-signer named Will takes no word of a will', async () => {
  const act = { capacity: 'Attorney-in-fact', principal: 'Rosa Diaz' };
  const deed = { title: 'Deed', actType: 'acknowledgment', kind: 'other', act };
  const entry = await record({
    documents: ['Power of Attorney for Margaret Chen', 'Last Will and Testament', deed],
  });
  const { rows, text } = await copy(entry, [1, 2, 3]);
  expect(rows[0]).toContain('Power of Attorney for [withheld]');
  expect(rows[1]).toContain('Last Will and Testament');
  expect(rows[2]).toContain('As attorney-in-fact for [withheld]');
  expect(text).not.toMatch(/Margaret|Chen|Rosa|Diaz|Turner|\uFDD0/);
});

test('any word or picture can be withheld or restored, on every line that repeats it', async () => {
  const entry = await record({ documents: ['Power of Attorney for Margaret Chen', 'Deed'] });
  const choice = tapping(copyRequest(entry, [1, 2]), 'Margaret', 'Abara');
  choice.taps[entry.record.signers[0].signature.key] = { 0: true };
  const { rows, markup } = await printed(phone, choice);
  expect(rows[0]).toMatch(/for Margaret \[withheld\].* Ann \[withheld\]/);
  expect(markup).not.toMatch(/Abara|Chen|base64/);
  expect(makeCopy(choice).withheld).toBe('2 words and 1 picture');
});

test('the notary is shown each word that prints, and a signer’s details only once', async () => {
  const entry = await corrected(await record({ documents: REFINANCE_DOCUMENTS, notes: 'Met at noon.' }), {
    text: 'Wrong',
    void: true,
  });
  const choice = copyRequest(entry, [1, 2, 3, 13], ['notes', 'idNumber', 'corrections']);
  const sections = sectionsToRead(makeCopy(choice));
  const shown = sections.flatMap(({ title, cells }) => [
    title,
    ...cells.flatMap(({ heading, passages }) => [
      heading,
      ...passages.flatMap(({ words }) => words.map(({ text }) => text)),
    ]),
  ]);
  const piecesOf = (texts) => texts.join(' ').match(/\w+/g);
  expect(piecesOf(shown)).toEqual(expect.arrayContaining(piecesOf((await printed(phone, choice)).rows)));
  expect(sections.map(({ sameAs }) => sameAs)).toEqual([undefined, '1.1', '1.2', undefined, undefined]);
});

test('what was first written under the wrong signer is not in that signer’s copy', async () => {
  const [his, hers] = [
    { ...WILL, idNumber: 'W5550001', street: '77 Birch Way', phone: '5305550199' },
    { ...ANN, idNumber: 'A1110002', street: '1 Oak St', phone: '5305550100' },
  ];
  const mixedUp = await record({ signers: [his, hers] });
  const fields = [hers, his].flatMap((right, at) =>
    Object.entries(right).flatMap(([key, value]) =>
      value ? { ownerId: mixedUp.record.signers[at].id, key, value } : [],
    ),
  );
  const { text } = await copy(
    await corrected(mixedUp, { text: 'Mixed up.', fields }),
    [1],
    Object.keys(ADDITIONS),
  );
  expect(text).toMatch(/Ann Abara 1 Oak St.*A1110002/);
  expect(text).not.toMatch(/Will|Turner|Birch|5550001|0199/);
});

test('notes and corrections hold no other signer’s passport number', async () => {
  let entry = await record({ notes: 'Her husband also showed passport 548812345.' });
  await corrected(entry, { text: 'His passport is X77 123 456.' });
  const fields = [{ ownerId: entry.record.signers[1].id, key: 'idIssuer', value: 'Peru' }];
  entry = await corrected(entry, { text: 'he is not a citizen', fields });
  const { text } = await copy(entry, [1], ['notes', 'corrections', 'idNumber']);
  expect(text).toMatch(/showed passport \[withheld\]\..*His passport is \[withheld\]\./);
  expect(text).not.toMatch(/548812345|X77|citizen|Peru/);
});

test('witnesses go only with their own signer, and by name where the entry does not say whose they were', async () => {
  const vouched = [ANN, WILL].map((signer) => ({
    ...signer,
    id: crypto.randomUUID(),
    idMethod: 'credible_witnesses',
  }));
  const witness = (lastName, signer?) => ({
    ...{ id: crypto.randomUUID(), lastName, forIds: signer && [signer.id] },
    ...{ idMethod: 'personal_knowledge', source: 'manual', customValues: {} },
  });
  const witnessesIn = async (...choice: Parameters<typeof copy>) =>
    (await copy(...choice)).text.match(/Hers|His\b/g);

  async function vouchedBy(seed, ...witnesses) {
    const content = await sampleEntry(phone.journal, seed, { signers: vouched, documents: ['Deed'] });
    const { signedAt } = content.signers[0];
    for (const one of witnesses) {
      const signature = await phone.journal.drafts.addImage(content.id, toUtf8('<svg/>'), 'image/svg+xml');
      content.witnesses.push({ ...one, signature, signedAt });
    }
    return phone.journal.submit(content);
  }

  const told = await vouchedBy(1, witness('Hers', vouched[0]), witness('His', vouched[1]));
  expect(await witnessesIn(told, [1], ['witnesses'])).toEqual(['Hers']);

  const untold = await vouchedBy(2, witness('Hers'), witness('His'));
  expect(await witnessesIn(untold, [1], ['witnesses'])).toBeNull();
  const { key } = makeCopy(copyRequest(untold, [1])).offered.find(({ label }) => label === 'Witness Hers');
  expect(await witnessesIn(untold, [1], [key])).toEqual(['Hers']);
  expect(await witnessesIn(untold, [1, 2], ['witnesses'])).toEqual(['Hers', 'His']);
});

test('a whole entry’s corrected fee never reads as one line’s', async () => {
  const own = { title: 'Deed', actType: 'acknowledgment', kind: 'other', act: { feeCents: 1_500 } };
  for (const [document, onTheLine] of [
    ['Deed', '$22.00 for the whole entry'],
    [own, '$15.00 Signed'],
  ]) {
    const entry = await corrected(await record({ documents: [document] }), {
      text: 'Less',
      amounts: { feeCents: 2_200 },
    });
    const { rows } = await copy(entry, [1]);
    expect(rows[0]).toContain(onTheLine);
    expect(rows[1]).toContain('Notarial fee for the whole entry changed to $22.00');
  }
});

test('one copy holds lines of several entries, and a refusal that had no document', async () => {
  const parts = [
    { entry: await record(), lines: [2] },
    { entry: await record({ declinedReason: 'No acceptable ID', documents: [] }), lines: [2] },
  ];
  await phone.sync();
  const { rows, text } = await printed(phone, {
    kind: 'copy',
    parts,
    additions: ['declinedReason'],
    taps: {},
  });
  expect(rows).toEqual([
    expect.stringMatching(/^1\.2 .*Will Turner/),
    expect.stringMatching(/^2 Declined .*No document recorded Will Turner/),
    '2 Reason for declining No acceptable ID',
  ]);
  expect(text.match(/true and correct copy of .*? in my/g)).toEqual([
    'true and correct copy of lines 1.2 and 2 in my',
  ]);
  expect(text).not.toContain('Abara');
});

test('the certification claims only what was done', async () => {
  const claims = async (choice) =>
    /journal of notarial acts(.*) Notary Public/.exec((await printed(phone, choice)).text)[1];
  const bare = { location: { status: 'unavailable' }, place: undefined, amounts: { feeCents: 1_500 } };
  const signer = { ...ANN, phone: undefined, idNumber: 'A1' };
  const alone = await record({ ...bare, signers: [signer] });
  expect(await claims(copyRequest(alone, [1], ['idNumber']))).toBe('.');
  expect(await claims(copyRequest(alone, [1]))).toBe(
    ', except as stated here. These details are left out: ID number.',
  );
  expect(await claims(tapping(copyRequest(alone, [1], ['idNumber']), 'Ann'))).toBe(
    ', except as stated here. [withheld] marks each place where I removed something.',
  );
  const shared = await record({ ...bare, signers: [signer, WILL] });
  expect(await claims(copyRequest(shared, [1], ['idNumber']))).toBe(
    '. The other lines of this entry are not part of this copy.',
  );
});

test('a copy is certified under the entry’s own state, and says if that commission has ended', async () => {
  const entry = await record();
  const [{ id }] = await phone.journal.commissions();
  await addCommission(phone.journal, { fullName: 'Dana Whitlock', state: 'TX' });
  await closeCommission(phone.journal, id, { on: '2026-06-30', reason: 'moved' });
  const { text } = await copy(entry, [1]);
  expect(text).toContain('Former Notary Public, California · Commission no. 2468013 · Ended Jun 30, 2026');
  expect(text).not.toContain('Texas');
});

test('an entry that is corrected after the copy was read is not printed unread, and what was withheld stays so', async () => {
  const entry = await record({ documents: ['Divorce Agreement'] });
  const choice = tapping(copyRequest(entry, [1]), 'Divorce');
  const fields = [{ ownerId: entry.record.documents[0].id, key: 'title', value: 'Final Divorce Agreement' }];
  await corrected(entry, { text: 'Typo', fields });

  const refusal = await printed(phone, choice).catch((error) => error);
  expect(refusal).toBeInstanceOf(CopyChanged);
  const { text } = await printed(phone, { ...choice, parts: refusal.parts });
  expect(text).toContain('Final [withheld] Agreement');
  expect(text).not.toContain('Divorce');
});

test('an entry from a newer app goes into no copy', async () => {
  await phone.sync();
  const { id } = await (await newerApp(phone.device)).entry({});
  await phone.sync();
  await expect(copy({ record: { id } }, [1])).rejects.toThrow('Update Sealbook');
});
