import fc from 'fast-check';
import { parse } from 'papaparse';

import { toUtf8 } from '../bytes';
import { csvHeader, csvLines } from './csv';

const readBack = (cell) =>
  parse(csvLines([[1, cell, 2]]), { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;

test('a file starts with the mark that tells Excel it is UTF-8', () => {
  expect(Buffer.from(toUtf8(csvHeader(['é']))).toString('hex')).toBe('efbbbfc3a90d0a');
});

test('pages join into whole lines, and an empty page adds none', () => {
  const pages = [[[1, undefined, 'Peña, "Lupe"']], [], [[0, 'two\nlines', '']]];
  expect(pages.map(csvLines).join('')).toBe('1,,"Peña, ""Lupe"""\r\n0,"two\nlines",\r\n');
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '  =1+1', '\t=1', '\r=1', '\n=1', '=1+\n1', '＝1+1'])(
  '%j is kept from running as a formula',
  (cell) => expect(readBack(cell)).toEqual([['1', `'${cell}`, '2']]),
);

test('no text escapes its cell, or starts one as a formula', () => {
  const characters = fc.constantFrom(...`aé李=+-@,;"' \t\r\n`);
  fc.assert(
    fc.property(fc.string({ unit: characters, maxLength: 12 }), (text) => {
      const rows = readBack(text);
      expect(rows).toEqual([['1', expect.not.stringMatching(/^\s*[=+\-@]/), '2']]);
      expect([text, `'${text}`]).toContain(rows[0][1]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
