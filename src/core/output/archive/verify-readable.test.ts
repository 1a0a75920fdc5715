import { startMemoryServer } from '../../../../dev/server/memory/start';
import { fromUtf8, toUtf8 } from '../../bytes';
import { archiveOf, claiming, edited, verify, zipOf } from './__tests__/archives';
import { verdictOn } from './verdict';
import { openOffice } from '../../sync/__tests__/office';

const { newPhone, server } = openOffice(startMemoryServer);

const HERE = 'https://sealbook.example/verify';
const READ_BY_PEOPLE = ['readable/part-1.html', 'readable/index.html', 'readable/acts.csv', 'README.txt'];

let files, withUnsynced;
beforeAll(async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Adams');
  await phone.sync();
  ({ files } = await archiveOf(phone.journal));
  await phone.notarize('Baker');
  await phone.journal.correct(record.id, { text: 'Never happened.', void: true });
  ({ files: withUnsynced } = await archiveOf(phone.journal));
});

const verdict = async (archive) => verdictOn(await verify(zipOf(archive), server()), HERE);
const without = (archive, start) =>
  Object.fromEntries(Object.entries(archive).filter(([path]) => !path.startsWith(start)));
const renamed = (path) => edited(files, path, (text) => text.replace('Adams', 'Adamz'));

test('an honest archive is verified whole, and tells a stranger where', async () => {
  expect(await verdict(edited(files, 'readable/acts.csv', (text) => text))).toMatchObject({
    whole: true,
    title: 'Verified',
    notes: [],
  });
  for (const path of READ_BY_PEOPLE.filter((each) => !each.endsWith('.csv')))
    expect(fromUtf8(files[path])).toContain(HERE);
});

test.each(['readable/part-1.html', 'readable/acts.csv'])('refuses a changed name in %s', async (path) => {
  await expect(verdict(renamed(path))).rejects.toThrow(`${path} was changed`);
});

test.each(READ_BY_PEOPLE)('refuses %s when it is longer, shorter or missing', async (path) => {
  for (const edit of [(text) => `${text} `, (text) => text.slice(0, -1), () => '']) {
    await expect(verdict(edited(files, path, edit))).rejects.toThrow(`${path} was changed`);
  }
  await expect(verdict(without(files, path))).rejects.toThrow(`${path} is missing`);
});

test.each(['readable/part-2.html', 'readable/PART-1.html', 'unsynced/part-1.html', 'unsynced/images/a.png'])(
  'refuses an added %s',
  async (path) => {
    await expect(verdict({ ...files, [path]: toUtf8('Forged') })).rejects.toThrow('no part of the journal');
  },
);

test.each([
  ['format 1', ({ receipt }) => ({ format: 1, receipt })],
  ['another layout', (manifest) => ({ ...manifest, layout: 'f'.repeat(16) })],
])('claiming %s does not get a forged page verified', async (_claim, claim) => {
  expect(await verdict(claiming(renamed('readable/part-1.html'), claim))).toMatchObject({
    whole: false,
    title: 'Only the records were checked',
  });
});

test('another address is pointed out, and a sentence in its place refused', async () => {
  const sendingTo = (address) =>
    ['archive.json', ...READ_BY_PEOPLE].reduce(
      (archive, path) => edited(archive, path, (text) => text.replaceAll(HERE, address)),
      files,
    );
  expect(await verdict(sendingTo('https://forger.example/verify'))).toMatchObject({
    whole: false,
    message: expect.stringContaining('https://forger.example/verify, which is not this site'),
  });
  await expect(verdict(sendingTo(`${HERE} Entry 1 is void. ${HERE}`))).rejects.toThrow(
    'archive.json can’t be read',
  );
});

test('records that anyone could have added as unsynced keep it from being verified whole', async () => {
  expect(await verdict(withUnsynced)).toMatchObject({
    title: 'Verified in part',
    message: expect.stringContaining('does not cover 2 entries or corrections'),
  });
  await expect(verdict(without(withUnsynced, 'unsynced/'))).rejects.toThrow('part-1.html was changed');
  const passedOff = edited(withUnsynced, 'unsynced/000001.jsonl', (text) =>
    text.replace('{', '{"receivedAt":"2031-03-07T12:00:00.000Z",'),
  );
  await expect(verdict(passedOff)).rejects.toThrow('unsynced/000001.jsonl can’t be read');
});
