import { correctionFormOf, readCorrection } from './correction-form';
import { standingOf } from '../model/parts';

const entry = { amounts: { feeCents: 15_000, mileageTenths: 125, stampCount: 2 } };
const before = standingOf(entry, []);
const read = (changes) => readCorrection({ ...correctionFormOf(before), text: ' Typo ', ...changes }, before);

test('a note alone amends nothing', () => {
  expect(read({ feeCents: '$150' }).content).toEqual({ text: 'Typo' });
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

test('corrections apply field by field, in order', () => {
  const corrections = [
    { text: 'Fee', amounts: { feeCents: 1500 }, void: true },
    { text: 'Drive home', amounts: { mileageTenths: 250 } },
  ];
  expect(standingOf(entry, corrections)).toEqual({
    amounts: { feeCents: 1500, mileageTenths: 250, stampCount: 2 },
    voided: true,
  });
  expect(standingOf(entry, [...corrections, { text: 'Wrong entry', void: false }]).voided).toBe(false);
});
