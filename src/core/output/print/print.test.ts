import { copyRequest, printed } from './__tests__/printed';
import { additionsFor } from './copy/additions';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signInNotary, signUpNotary } from '../../../../dev/node/notary';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { toBase64 } from '../../bytes';
import { DEFAULT_TEMPLATE, snapshotOf } from '../../model/template';

let server, notary, journal;

beforeAll(async () => void (server = await startMemoryServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  notary = await signUpNotary(server.url, { cryptography: quickCryptography });
  journal = notary.journal;
});
afterEach(() => notary.close());

const print = (request, report?) => printed(notary, request, report);
const printJournal = (filter = {}, report) => print({ kind: 'journal', filter }, report);
const recordOne = (options) =>
  notary.record({ signers: [{}], documents: ['Deed'], notes: undefined, ...options });

const JORDAN = {
  ...{ firstName: 'Jordan', middleName: undefined, lastName: 'Abara', dob: '1971-02-03', phone: '555-0111' },
  ...{ street: '12 Elm St', city: 'Davis', postal: '95616', source: 'scan', idType: 'drivers_license' },
  ...{ idNumber: 'J1112223', idIssuer: 'CA', idIssued: '2021-01-05', idExpires: '2026-01-05' },
};
const AVERY = {
  ...{
    firstName: 'Avery',
    middleName: 'Zoë',
    lastName: 'O’Quinn',
    dob: '1984-11-12',
    phone: '(530) 555-0999',
  },
  ...{ street: '900 Harbor Way', city: 'Eureka', idNumber: 'Q9998887' },
};

test('each act is one complete line, and corrections follow their entry', async () => {
  const { record, hash } = await recordOne({
    at: '2026-03-02T15:05:00',
    place: 'Office',
    signers: [JORDAN],
    documents: [{ title: 'Grant Deed', actType: 'jurat', kind: 'real_property', act: { feeCents: 1_500 } }],
  });
  await recordOne();
  await journal.correct(record.id, { text: 'No charge.', amounts: { feeCents: 0 } });
  await notary.sync();

  const { rows, markup } = await printJournal();
  expect(rows[0].replace(/ \(UTC.*?\)/, '')).toBe(
    '1.1 Corrected Mar 2, 2026 3:05 PM Office Grant Deed Jurat Real property Jordan Abara ' +
      '12 Elm St, Davis, CA 95616 Phone: 555-0111 Driver’s license, scanned No. J1112223 Issued by CA ' +
      'Issued Jan 5, 2021 Expires Jan 5, 2026 ID expired at the time $15.00 Signed 3:05 PM Right thumb',
  );
  expect(rows[1]).toContain(hash);
  expect(rows[2]).toMatch(/^1 Correction .* Notarial fee changed to \$0.00, from \$15.00 No charge\.$/);
  expect(rows[3]).toMatch(/^2\.1 /);
  expect(markup.match(/href="data:/g)).toHaveLength(3);
});

test('the title page names the notary, the range and the receipt, and every page is headed and numbered', async () => {
  for (let day = 10; day < 22; day++) await recordOne({ at: `2026-03-${day}T12:00:00` });
  await notary.sync();

  const [cover, ...pages] = (await printJournal({ from: '2026-03-11', to: '2026-03-20', text: 'deed' }))
    .pages;
  expect(cover).toContain('Dana Whitlock Notary Public, California · Commission no. 2468013');
  expect(cover).toContain('match “deed” Entries No. 2 of Mar 11, 2026 to No. 11 of Mar 20, 2026');
  expect(cover.replaceAll(' ', '')).toContain((await journal.receipt()).link);
  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((page, index) => {
    expect(page).toMatch(/^Journal of Notarial Acts Dana Whitlock .* Signature Thumbprint \d+\.1 /);
    expect(page).toContain(`Page ${index + 2} of ${pages.length + 1}`);
  });
  await expect(printJournal({ text: 'nobody' })).rejects.toThrow('There are no entries to print.');
});

test('a number is pending until the server confirms it, and a renumbered entry shows both', async () => {
  const { record } = await recordOne();
  const firstLines = async () => {
    const entry = await journal.entry(record.id);
    const requests = [
      { kind: 'entry', entry },
      copyRequest(entry, [1]),
      { kind: 'journal', filter: { text: 'deed' } },
    ];
    return Promise.all(requests.map(async (request) => (await print(request)).rows[0]));
  };
  for (const line of await firstLines()) expect(line).toMatch(/^1\.1 Number pending /);

  const tablet = await signInNotary(server.url, notary, { cryptography: quickCryptography });
  await tablet.sync();
  await tablet.record({ documents: ['Will'] });
  await tablet.sync().finally(tablet.close);
  await notary.sync();
  for (const line of await firstLines()) expect(line).toMatch(/^2\.1 Formerly 1 /);
});

test('a note longer than a page runs on, and loses nothing', async () => {
  const lines = Array.from({ length: 400 }, (_, index) => `Remark${index}`);
  const { pages } = await print({ kind: 'entry', entry: await recordOne({ notes: lines.join('\n\n') }) });
  expect(pages.join(' ').match(/Remark\d+/g)).toEqual(lines);
  expect(pages[1]).toContain('1 Continued');
});

test('printing stops when it is canceled', async () => {
  await recordOne();
  const cancel = ({ step }) => {
    if (step === 'Preparing the pages') throw new Error('Canceled');
  };
  await expect(printJournal({}, cancel)).rejects.toThrow('Canceled');
});

describe('a copy of one line', () => {
  let entry, jordan, avery;

  beforeEach(async () => {
    const { record } = await recordOne({
      template: snapshotOf(DEFAULT_TEMPLATE.map((field) => ({ ...field, enabled: true }))),
      signers: [JORDAN, AVERY],
      documents: ['Quitclaim to AVERY O’QUINN', 'Note'],
      thumbprints: true,
      label: 'Abara and O’Quinn',
      place: '900 harbor way',
      notes: "Zoe o'quinn came late; call 530.555.0999 about Q999-8887.",
      location: { status: 'ok', lat: 38.54491, lng: -121.74052 },
    });
    await journal.correct(record.id, { text: 'Avery withdrew.', void: true });
    entry = await journal.entry(record.id);
    [jordan, avery] = await Promise.all(
      record.signers.map(async ({ signature, thumbprint }) => {
        const found = await journal.images([signature, thumbprint.image]);
        return {
          signature: toBase64(found.get(signature.key)),
          thumbprint: toBase64(found.get(thumbprint.image.key)),
        };
      }),
    );
  });

  /** Which of the values are anywhere in the file. */
  async function inCopy(additions, values) {
    const { markup } = await print(copyRequest(entry, [1], additions));
    const [images, rest] = [
      markup.match(/(?<=base64,)[^"]*/g),
      markup.replace(/base64,[^"]*/g, '').toLowerCase(),
    ];
    return values.filter((value) => images.includes(value) || rest.includes(value.toLowerCase()));
  }

  test('holds a private detail only when the notary adds it', async () => {
    const details = {
      idNumber: 'J1112223',
      dob: 'Feb 3, 1971',
      thumbprint: jordan.thumbprint,
      location: '38.54491',
      contact: '555-0111',
    };
    expect(await inCopy([], Object.values(details))).toEqual([]);
    for (const [addition, value] of Object.entries(details)) {
      expect(await inCopy([addition], Object.values(details))).toEqual([value]);
    }
  });

  test('always holds the signer, the signature, a void mark and the certification', async () => {
    const needed = [
      'Jordan Abara',
      jordan.signature,
      'Quitclaim to [withheld]',
      'Entry marked void',
      'Official seal',
    ];
    expect(await inCopy([], needed)).toEqual(needed);
  });

  test('holds nothing of the other signer, even with everything added', async () => {
    const everything = additionsFor([{ entry, lines: [1] }]).offered.map(({ key }) => key);
    const others = [
      'Avery',
      'Zoe',
      'Zoë',
      'Quinn',
      '1984',
      '0999',
      'Harbor',
      'Eureka',
      '8887',
      ...Object.values(avery),
    ];
    expect(await inCopy(everything, [...others, 'came late', 'withdrew'])).toEqual(['came late', 'withdrew']);
  });
});
