import { runHistory } from './history';
import { startServers, type Servers } from './servers';
import { fromUtf8 } from '../../src/core/bytes';
import { sampleEntry } from '../samples/entries';

let servers: Servers;
beforeAll(async () => void (servers = await startServers()));
afterAll(() => servers.stop());

test.each([1, 2, 3])('history %i loses, doubles, changes and misnumbers nothing', async (seed) => {
  const { failure, tally } = await runHistory(servers, seed);
  expect(failure).toBeUndefined();
  expect(tally.entries).toBeGreaterThan(0);
});

const inSession = (faultyParts) => (phone) => {
  const { session } = phone;
  phone.session = () => {
    const open = session();
    return open && { ...open, ...faultyParts(open) };
  };
};

const inJournal = (faultyParts) =>
  inSession(({ journal }) => ({ journal: { ...journal, ...faultyParts(journal) } }));

const reportsNothing = inSession(() => ({ reportLost: async () => {} }));

const savesNoItem = inJournal(({ items }) => ({ items: { ...items, save: async () => {} } }));

let extraEntries = 0;
const submitsOneMore = inJournal((journal) => ({
  async submit(content) {
    await journal.submit(await sampleEntry(journal, ++extraEntries, { declinedReason: 'No ID.' }));
    return journal.submit(content);
  },
}));

const reportsAnotherNumber = inJournal((journal) => ({
  submit: async (content) => ({ ...(await journal.submit(content)), seq: 999 }),
}));

function uploadsZeros({ device: { cryptography } }) {
  const { aesGcm } = cryptography;
  cryptography.aesGcm = async (key) => {
    const cipher = await aesGcm(key);
    const encrypt = (plain, as) =>
      cipher.encrypt(fromUtf8(as).includes('/entry/') ? new Uint8Array(plain.length) : plain, as);
    return { ...cipher, encrypt };
  };
}

function sendsNoEntry({ device }) {
  const { transport } = device;
  device.transport = (request) =>
    request.path.startsWith('/entries/sync') ? Promise.reject(new Error('Dropped')) : transport(request);
}

test.each([
  ['lost', savesNoItem],
  ['doubled', submitsOneMore],
  ['changed', uploadsZeros],
  ['misnumbered', reportsAnotherNumber],
  ['leaked', reportsNothing],
  ['stuck', sendsNoEntry],
])('a planted fault is counted as %s', async (count, plant) => {
  const { failure, tally } = await runHistory(servers, 1, plant);
  expect(failure).toMatch(new RegExp(`^${count}: `));
  expect(tally[count]).toBe(1);
});
