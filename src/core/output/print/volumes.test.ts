import { preparePrintout } from '.';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { startMemoryServer } from '../../../../dev/server/memory/start';

let server, notary;

beforeAll(async () => void (server = await startMemoryServer()));
afterAll(() => server.stop());
beforeEach(async () => void (notary = await signUpNotary(server.url, { cryptography: quickCryptography })));
afterEach(() => notary.close());

const report = () => {};
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const titles = (entry, count) => upTo(count).map((line) => `Deed ${entry}x${line}`);
const record = (entry, lines) =>
  notary.record({ signers: [{}], documents: titles(entry, lines), thumbprints: true });
const firstVolume = (request, source = notary.journal) =>
  preparePrintout(request, { ...notary.device, source, report });

async function read({ title, parts }) {
  let markup = '';
  for await (const part of parts) markup += part.replace(/<(?!section)[^>]*>/g, ' ');
  const pages = markup.replace(/\s+/g, ' ').split('<section').slice(1);
  return { title, pages, lines: markup.match(/Deed \d+x\d+/g) };
}

async function everyVolume(request) {
  const volumes = [];
  for (let volume = await firstVolume(request); volume; volume = await volume.next?.make(report))
    volumes.push(await read(volume));
  return volumes;
}

const JOURNAL = { kind: 'journal', filter: {} };

test('a long journal comes in volumes that part between entries, and hold each line once', async () => {
  for (const entry of upTo(50)) await record(entry, 60);
  const volumes = await everyVolume(JOURNAL);

  expect(volumes.flatMap(({ lines }) => lines)).toEqual(upTo(50).flatMap((entry) => titles(entry, 60)));
  expect(volumes.map(({ title, pages }) => [title.slice(-8), pages[0]])).toEqual([
    ['volume 1', expect.stringMatching(/Continued in volume 2.*No. 1 of .* to No. 2\d of/)],
    ['volume 2', expect.stringMatching(/Continued in volume 3.*No. 2\d of .* to No. 4\d of/)],
    ['volume 3', expect.stringMatching(/Last volume.*No. 4\d of .* to No. 50 of/)],
  ]);

  const source = { ...notary.journal, entries: vi.fn(notary.journal.entries) };
  const { next } = await firstVolume(JOURNAL, source);
  expect(source.entries).toHaveBeenCalledTimes(1);
  source.entries.mockRejectedValueOnce(new Error('No signal'));
  await expect(next.make(report)).rejects.toThrow('No signal');
  expect((await read(await next.make(report))).lines).toEqual(volumes[1].lines);
});

test('one entry that is too large for a print job runs on into the next', async () => {
  const documents = titles(1, 200);
  const entry = await notary.record({ signers: Array(9).fill({}), documents, thumbprints: true });
  await record(2, 1);
  const lines = Array(9).fill(documents).flat();

  const alone = await everyVolume({ kind: 'entry', entry });
  expect(alone.flatMap((volume) => volume.lines)).toEqual(lines);
  expect(alone.map(({ pages }) => pages.at(-1))).toEqual([
    expect.stringMatching(/Volume 1 · Page (\d+) of \1 · Continued in volume 2/),
    expect.stringMatching(/Volume 2 · Page (\d+) of \1 · Last volume/),
  ]);
  expect((await everyVolume(JOURNAL)).flatMap((volume) => volume.lines)).toEqual([...lines, 'Deed 2x1']);
});

test('a short journal says nothing of volumes', async () => {
  await record(1, 2);
  expect(JSON.stringify(await everyVolume(JOURNAL))).not.toMatch(/volume/i);
});
