import { barredFromNotes, readCorrection, toTypedField } from './form';
import { targetsOf } from './targets';
import { seededRandom } from '../../../../dev/samples/random';
import { sum } from '../../lists';
import { currentRecord } from '../../model/corrected';
import { personFacts } from '../../model/facts';
import { actsOf, standingOf } from '../../model/parts';
import { snapshotOf } from '../../model/template';
import { STATES, templateFor } from '../states';
import { fieldRule } from '../states/field-rules';

const amounts = { feeCents: 15_000, mileageTenths: 125, stampCount: 2 };
const signer = (id, more?) => ({
  id,
  lastName: 'Smyth',
  idMethod: 'id',
  idType: 'drivers_license',
  customValues: {},
  ...more,
});
const deed = (...acts) => ({
  id: 'd',
  title: 'Warranty Deed',
  actType: 'acknowledgment',
  kind: 'real_property',
  acts,
});

const entryIn = (state, record?) => ({
  seq: 7,
  corrections: [],
  record: {
    commission: { state },
    template: snapshotOf(templateFor(state)),
    amounts,
    signers: [signer('a'), signer('b')],
    witnesses: [],
    documents: [deed({ signerId: 'a' }, { signerId: 'b' })],
    ...record,
  },
});
const itemized = () =>
  entryIn('TX', {
    amounts: { feeCents: 1_100 },
    documents: [
      deed(
        { signerId: 'a', feeCents: 1_000 },
        { signerId: 'b', feeCents: 100 },
        { signerId: 'b', capacity: 'Trustee', declinedReason: 'No trust papers' },
      ),
    ],
  });

const targets = (entry, ownerId?) => targetsOf(7, currentRecord(entry), ownerId).flat();
const typing = (entry, ownerId, key, typed, line?) => ({
  target: targets(entry, ownerId).find((target) => target.key === key && target.line === line),
  typed,
});
const read = (form, entry = entryIn('CA')) =>
  readCorrection({ text: ' Typo ', ...form }, entry, '2027-01-08');
function readOne(entry, ownerId, key, typed, line?) {
  const { content, fieldErrors } = read({ fields: [typing(entry, ownerId, key, typed, line)] }, entry);
  return fieldErrors[0] ?? content.fields[0].value;
}

test('a note alone amends nothing', () => {
  expect(read({ feeCents: '$150', voided: false }).content).toEqual({ text: 'Typo' });
});

test('only changed amounts are named, and an emptied one becomes zero', () => {
  expect(read({ feeCents: '15', stampCount: '' }).content).toEqual({
    text: 'Typo',
    amounts: { feeCents: 1500, stampCount: 0 },
  });
});

test('a missing reason or an unreadable amount stops it', () => {
  const { content, errors } = read({ text: ' ', mileageTenths: 'far' });
  expect(content).toBeUndefined();
  expect(Object.keys(errors)).toEqual(['text', 'mileageTenths']);
});

test.each([
  ['a', 'lastName', '  Smith\u200B ', 'Smith'],
  ['a', 'lastName', ' ', /can’t be empty/],
  ['a', 'lastName', 'x'.repeat(201), /at most 200/],
  ['a', 'region', 'california', /^CA$/],
  ['a', 'dob', '3/7/31', '1931-03-07'],
  ['a', 'idIssued', '1/1/2028', /future/],
  ['b', 'idExpires', '07 03 2031', /Mar.*Jul|Jul.*Mar/],
  ['b', 'idIssuer', 'Georgia', 'Georgia'],
  ['d', 'pages', '3 pages', /^3$/],
  ['d', 'actType', 'jurat', 'jurat'],
  [undefined, 'place', 'Office', 'Office'],
])('%s’s %s typed as “%s” is read as the editor reads it', (ownerId, key, typed, result) => {
  const signers = [signer('a'), signer('b', { idType: 'passport', idIssuer: 'Mexico' })];
  expect(readOne(entryIn('CA', { signers }), ownerId, key, typed)).toMatch(result);
});

test('a field that is left as it was is no correction', () => {
  const entry = itemized();
  Object.assign(entry.record.signers[0], { idExpires: '2031-03-07', protectedAddress: true });
  const fields = ['a', 'd', undefined].flatMap((id) => targets(entry, id)).map(toTypedField);
  expect(new Set(read({ fields }, entry).fieldErrors)).toEqual(
    new Set([expect.stringContaining('already says')]),
  );
});

test('no state’s barred detail can be picked, and of a number in part only the last four are kept', () => {
  const seen = new Set();
  for (const state of Object.keys(STATES)) {
    const entry = entryIn(state);
    for (const { key, input } of targets(entry, 'a')) {
      const { barred, partial } = fieldRule(state, input.field);
      expect([state, key, barred || (partial && !!input.notInPart)]).toEqual([state, key, false]);
      if (key === 'idNumber') seen.add(`${partial}: ${readOne(entry, 'a', key, 'D123-4567')}`);
    }
  }
  expect(seen).toEqual(new Set(['true: 4567', 'false: D123-4567']));
});

test('a barred detail that the entry holds can only be emptied', () => {
  const entry = entryIn('TX', { signers: [signer('a', { idNumber: '123' })] });
  expect(readOne(entry, 'a', 'idNumber', '456')).toMatch('Texas does not allow');
  expect(readOne(entry, 'a', 'idNumber', '')).toBeUndefined();
  expect(['TX', 'CA'].map(barredFromNotes)).toEqual([expect.stringContaining('ID number'), undefined]);
});

test('what the app saw for itself cannot be corrected, and a field that was off can be filled in', () => {
  const entry = entryIn('CA', { signers: [signer('a', { idCheck: 'mismatch', notOnId: ['idExpires'] })] });
  expect(targets(entry, 'a').map(({ key }) => key)).not.toContain('idCheck');
  const values = { idCheck: 'signed', email: 'a@example.com', idExpires: '2030-01-02' };
  const fields = Object.entries(values).map(([key, value]) => ({ ownerId: 'a', key, value }));
  const record = currentRecord({ ...entry, corrections: [{ record: { fields } }] });
  const facts = JSON.stringify(personFacts(record.signers[0], record));
  expect(facts).toMatch(/Jan 2, 2030.*a@example.com.*did not match/);
  expect(facts).not.toContain('Not on the ID');
});

describe('fees', () => {
  test('a line’s fee changes the total, and the total changes the lines within their caps', () => {
    const entry = itemized();
    const fields = [typing(entry, 'd', 'feeCents', 'N/C', 2)];
    expect(read({ fields }, entry).content).toMatchObject({
      fields: [{ line: 2, value: '0' }],
      amounts: { feeCents: 1_000 },
    });
    expect(read({ feeCents: '6' }, entry).implied.fields).toEqual([
      { line: 1, key: 'feeCents', value: '500' },
    ]);
  });

  test('a declined act cannot be given one', () => {
    expect(typing(itemized(), 'd', 'feeCents', '5', 3).target).toBeUndefined();
    const declined = entryIn('CA', { declinedReason: 'No ID', amounts: {} });
    expect(typing(declined, 'd', 'feeCents', '5', 1).target).toBeUndefined();
    expect(read({ feeCents: '5' }, declined).errors).toEqual({
      feeCents: 'A declined act has no notarial fee.',
    });
    expect(read({ travelFeeCents: '5' }, declined).content.amounts).toEqual({ travelFeeCents: 500 });
  });

  test('one line’s part of a total that was never split leaves the total alone', () => {
    const fields = [typing(entryIn('CA'), 'd', 'feeCents', '15', 1)];
    expect(read({ fields }).content.amounts).toBeUndefined();
    expect(read({ fields, feeCents: '10' }).errors.feeCents).toContain('add up to $15.00');
  });

  test('two phones that each correct another line still leave the total their sum', () => {
    const entry = itemized();
    const corrections = [1, 2].map((line) => ({
      record: read({ fields: [typing(entry, 'd', 'feeCents', '0', line)] }, entry).content,
    }));
    expect(currentRecord({ ...entry, corrections }).amounts).toEqual({ feeCents: 0 });
  });

  test('after any run of corrections, the lines add up to the total', () => {
    const { int, chance } = seededRandom(1);
    const entry = itemized();
    for (let round = 0; round < 80; round++) {
      const fields = [1, 2]
        .filter(() => chance(0.4))
        .map((line) => typing(entry, 'd', 'feeCents', `${int(0, 20)}`, line));
      const { content } = read(
        { fields, feeCents: chance(0.5) ? `${int(0, 4_000) / 100}` : undefined },
        entry,
      );
      if (content) entry.corrections.push({ record: content });
      const record = currentRecord(entry);
      const [first, second, declined] = actsOf(record).map(({ feeCents }) => feeCents);
      expect([sum([first, second]), declined]).toEqual([record.amounts.feeCents, undefined]);
    }
    expect(entry.corrections.length).toBeGreaterThan(40);
  });
});

test('corrections apply field by field, in order', () => {
  const corrections = [
    { text: 'Fee', amounts: { feeCents: 1500 }, void: true },
    { text: 'Drive home', amounts: { mileageTenths: 250 } },
  ];
  expect(standingOf({ amounts }, corrections)).toEqual({
    amounts: { feeCents: 1500, mileageTenths: 250, stampCount: 2 },
    voided: true,
  });
  expect(standingOf({ amounts }, [...corrections, { text: 'Wrong entry', void: false }]).voided).toBe(false);
});
