import { PNG } from 'pngjs';

import { captureThumbprint } from './capture';
import { checkReader, findReaders } from './pairing';
import { decodeHeader, encodeHeader } from './protocol';
import { SIMULATED_READER, simulatedReader } from '../../../../dev/reader/simulator';
import { drawThumbprint } from '../../../../dev/reader/thumbprint';
import { systemClock as clock } from '../../../platform/clock';
import { BluetoothError } from '../../ports/bluetooth';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const bytesOf = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

/** Lets time pass until the work ends, and gives its result or its error. */
async function outcomeOf(work) {
  const outcome = work.catch((error) => error);
  await vi.runAllTimersAsync();
  return outcome;
}

/** The real driver over the simulator. `alter` replaces parts of each connection. */
function bench({ fault = 'none', chunkSizes, alter = () => ({}) } = {}) {
  const reader = { fault, calls: [], progress: [] };
  const link = simulatedReader(() => reader.fault, chunkSizes);
  async function connect(...request) {
    reader.calls.push('connect');
    const connection = await link.connect(...request);
    const disconnect = () => connection.disconnect().then(() => reader.calls.push('disconnect'));
    return { ...connection, disconnect, ...alter(connection) };
  }
  const ports = { clock, bluetooth: { ...link, connect } };
  function start(cancelWhen = () => false) {
    const run = new AbortController();
    function onProgress(progress) {
      reader.progress.push(progress);
      if (cancelWhen(progress)) run.abort();
    }
    return captureThumbprint(ports, SIMULATED_READER.id, { signal: run.signal, onProgress });
  }
  return Object.assign(reader, { ports, start, capture: (cancelWhen) => outcomeOf(start(cancelWhen)) });
}

function expectPrint(png, seed = 1) {
  const { width, height, data } = PNG.sync.read(Buffer.from(png));
  expect([width, height]).toEqual([300, 400]);
  expect(
    Buffer.compare(
      data.filter((_, index) => index % 4 === 0),
      drawThumbprint(seed),
    ),
  ).toBe(0);
}

test('headers are twelve little-endian bytes that end in their sum', () => {
  expect(encodeHeader({ command: 0x05 })).toEqual(bytesOf('00 05 0000 0000 00000000 00 05'));
  expect(encodeHeader({ command: 0x43, param1: 1 })).toEqual(bytesOf('00 43 0100 0000 00000000 00 44'));
  expect(decodeHeader(bytesOf('00 43 0100 0000 C0D40100 00 D9'))).toMatchObject({
    length: 120_000,
    error: 0,
  });
  expect(decodeHeader(bytesOf('00 43 0100 0000 C0D40100 00 D8'))).toBeUndefined();
});

describe('a capture', () => {
  test.each([[[12]], [[20]], [[180]], [[298]], [[512, 1, 7]], [undefined]])(
    'gives every pixel, from chunks of %j bytes',
    async (chunkSizes) => expectPrint(await bench({ chunkSizes }).capture()),
  );

  test('reports each stage and each percent once, then hangs up', async () => {
    const reader = bench();
    await reader.capture();
    const percents = Array.from({ length: 101 }, (_, percent) => ({ stage: 'receiving', percent }));
    expect(reader.progress).toEqual([{ stage: 'connecting' }, { stage: 'waiting' }, ...percents]);
    expect(reader.calls).toEqual(['connect', 'disconnect']);
  });

  test('may take minutes, as long as bytes keep coming', async () => {
    const alter = ({ read }) => ({
      read: (from) => new Promise((resolve) => setTimeout(() => resolve(read(from)), 2_000)),
    });
    expectPrint(await bench({ alter }).capture());
  });

  test('takes the header from the notification, where a reader puts it there', async () => {
    const alter = ({ onNotification, read }) => ({
      onNotification: (from, listener) => onNotification(from, () => read(from).then(listener)),
    });
    expectPrint(await bench({ alter }).capture());
  });
});

describe('a fault', () => {
  test.each([
    ['off', /Bluetooth is off/, 1],
    ['denied', /isn’t allowed to use Bluetooth/, 1],
    ['absent', /couldn’t be reached/, 1],
    ['no_finger', /didn’t find a finger/, 1],
    ['blank', /didn’t find a finger/, 1],
    ['sensor', /sensor isn’t working/, 1],
    ['bad_checksum', /damaged on the way/, 2],
    ['silent', /stopped answering/, 2],
    ['dropped', /connection to the reader dropped/, 2],
  ])('%s is explained, and the next try reconnects', async (fault, message, nextPrint) => {
    const reader = bench({ fault });
    expect((await reader.capture()).message).toMatch(message);
    reader.fault = 'none';
    expectPrint(await reader.capture(), nextPrint);
  });

  const never = () => new Promise(() => undefined);
  const answering = (header) => ({ onNotification: (_, listener) => listener(encodeHeader(header)) });
  test.each([
    ['no reply', 'silent', { onNotification() {} }],
    ['a write that hangs', 'silent', { write: never }],
    ['a read that hangs', 'silent', { read: never }],
    ['a drop before the finger', 'dropped', { onDisconnect: (listener) => setTimeout(listener, 100) }],
    ['an unknown error code', 'refused', answering({ command: 0x43, error: 0xff })],
    ['a reply to another command', 'garbled', answering({ command: 0x05, length: 120_000 })],
    ['an image of another size', 'garbled', answering({ command: 0x43, length: 2 ** 31 })],
  ])('of %s ends as %s, and hangs up', async (_, fault, parts) => {
    const reader = bench({ alter: () => parts });
    expect(await reader.capture()).toMatchObject({ fault });
    expect(reader.calls).toEqual(['connect', 'disconnect']);
  });
});

describe('canceling', () => {
  test('before the connection makes none', async () => {
    const reader = bench();
    expect(await reader.capture(() => true)).toMatchObject({ fault: 'canceled' });
    expect(reader.calls).toEqual([]);
  });

  test.each([{ stage: 'waiting' }, { stage: 'receiving', percent: 40 }])(
    'at %j stops there',
    async (point) => {
      const reader = bench();
      const outcome = await reader.capture(
        (now) => now.stage === point.stage && now.percent === point.percent,
      );
      expect(outcome).toMatchObject({ fault: 'canceled' });
      expect(reader.progress.at(-1)).toEqual(point);
    },
  );

  test('hangs up before the next capture connects', async () => {
    const reader = bench();
    const both = Promise.allSettled([reader.start(({ percent }) => percent === 40), reader.start()]);
    const [, retake] = await outcomeOf(both);
    expectPrint(retake.value, 2);
    expect(reader.calls).toEqual(['connect', 'disconnect', 'connect', 'disconnect']);
  });
});

describe('pairing', () => {
  async function search(bluetooth) {
    const found = [];
    const run = new AbortController();
    setTimeout(() => run.abort(), 2_000);
    return (await outcomeOf(findReaders(bluetooth, run.signal, (reader) => found.push(reader)))) ?? found;
  }

  test('lists a reader once, and no other device', async () => {
    expect(await search(simulatedReader())).toEqual([SIMULATED_READER]);
    expect(await search(simulatedReader(() => 'absent'))).toEqual([]);
  });

  test('knows a nameless reader by its service', async () => {
    const scan = (onFound) =>
      onFound({ id: 'A', name: null, services: ['0000fda0-0000-1000-8000-00805f9b34fb'] });
    expect(await search({ ...simulatedReader(), scan })).toEqual([{ id: 'A', name: 'Thumbprint reader' }]);
  });

  test('explains a search that fails, and stops it', async () => {
    const stop = vi.fn();
    function scan(_, onError) {
      onError(new BluetoothError('location_off'));
      return stop;
    }
    expect((await search({ ...simulatedReader(), scan })).message).toMatch(/while Location is on/);
    expect(stop).toHaveBeenCalledTimes(1);
    expect((await search(simulatedReader(() => 'off'))).message).toMatch(/Bluetooth is off/);
  });

  test('accepts only a device that answers as a reader', async () => {
    const check = (options) => outcomeOf(checkReader(bench(options).ports, SIMULATED_READER.id));
    expect(await check()).toBeUndefined();
    expect(await check({ alter: () => ({ onNotification() {} }) })).toMatchObject({ fault: 'silent' });
  });
});
