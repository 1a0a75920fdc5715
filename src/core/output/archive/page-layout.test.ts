import { hash } from 'node:crypto';

import { readableFilesOf, recordsWithEveryField } from './__tests__/every-field';
import { PAGE_LAYOUT } from './page-layout';
import { decodeRecord } from '../../formats/records/decode';

const records = recordsWithEveryField();
const layoutMade = async () =>
  hash('sha256', Object.entries(await readableFilesOf(records)).join()).slice(0, 16);

afterEach(() => vi.restoreAllMocks());

test('the sample is of records that can be read, and a few newer ones', () => {
  const unread = records.map(({ bytes }) => decodeRecord(bytes)).filter(({ record }) => !record);
  expect(unread.length).toBeGreaterThan(0);
  expect(unread.length).toBeLessThan(records.length / 15);
});

test('archives that name this layout still have the pages that it makes', async () => {
  const made = await layoutMade();
  if (made === PAGE_LAYOUT) return;
  throw new Error(`An archive’s pages, spreadsheet or README now come out differently, so honest archives that
name the layout ${PAGE_LAYOUT} would fail as forged. If you did not mean to change them, undo the change. If you
did, set PAGE_LAYOUT to '${made}' in src/core/output/archive/page-layout.ts. Archives from earlier
releases then verify as “Only the records were checked”, so say that in CHANGELOG.md.`);
});

test('nothing in them comes from the engine’s locale data, time zone or clock', async () => {
  const methodsOf = (owner, pattern) =>
    Object.getOwnPropertyNames(owner)
      .filter((name) => pattern.test(name))
      .map((name) => [owner, name]);
  const asked = [
    ...methodsOf(Intl, /./),
    ...[Intl.NumberFormat, Intl.DateTimeFormat].map(({ prototype }) => [prototype, 'format', 'get']),
    ...[Intl.ListFormat, Intl.PluralRules].flatMap(({ prototype }) =>
      methodsOf(prototype, /^(format|select)/),
    ),
    ...[Number, String].flatMap(({ prototype }) => methodsOf(prototype, /locale|normalize/i)),
    ...methodsOf(Date.prototype, /^[gs]et(?!UTC|Time$)|^to(?!ISO|JSON)/),
    [Date, 'now'],
  ].map((method) => [method[1], vi.spyOn(...method)]);
  const namesAsked = () => asked.filter(([, spy]) => spy.mock.calls.length > 0).map(([name]) => name);

  await readableFilesOf(records);
  expect(namesAsked()).toEqual([]);
  new Date(0).getHours();
  expect(namesAsked()).toEqual(['getHours']);
});
