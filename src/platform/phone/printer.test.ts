import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDFDocument } from 'pdf-lib';
import { AppState, Platform } from 'react-native';

import { phonePrinter } from './printer';
import { sweepTemporaryFiles } from './temporary-files';
import { concatBytes } from '../../core/bytes';

/** The phone's cache: each file's chunks, by address. */
const mockCache = new Map();

jest.mock('react-native', () => ({
  Platform: {},
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  // Makes a page as wide as each number in the HTML's body.
  async printToFileAsync({ html }) {
    const pdf = await jest.requireActual('pdf-lib').PDFDocument.create();
    for (const width of html.split('<body>')[1].match(/\d+/g))
      pdf.addPage([Number(width), 612]).drawText(width);
    mockCache.set('cache/Print/part.pdf', [await pdf.save({ objectsPerTick: Infinity })]);
    return { uri: 'cache/Print/part.pdf' };
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
    open() {
      mockCache.set(this.uri, []);
      return { writeBytes: (chunk) => mockCache.get(this.uri).push(chunk), close() {} };
    }
    bytes = async () => mockCache.get(this.uri)[0];
    delete = () => mockCache.forEach((_, uri) => uri.startsWith(this.uri) && mockCache.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const printout = (parts = ['101']) => ({
  title: 'Notary journal 2027-01-07',
  orientation: 'landscape',
  css: '',
  parts,
});

beforeEach(() => {
  Platform.OS = 'ios';
  mockCache.clear();
});
afterEach(() => jest.useRealTimers());

test('shares the parts as one PDF, and keeps no file', async () => {
  let name, shared;
  shareAsync.mockImplementationOnce(
    async (uri) => ([name, shared] = [uri.split('/').pop(), mockCache.get(uri)]),
  );
  await phonePrinter.sharePdf(printout(['101 102', '103', '104 105']));

  const pdf = await PDFDocument.load(concatBytes(...shared), { throwOnInvalidObject: true });
  expect(pdf.getPages().map((page) => page.getWidth())).toEqual([101, 102, 103, 104, 105]);
  expect(name).toBe('Notary-journal-2027-01-07.pdf');
  expect(mockCache.size).toBe(0);
});

test('keeps no file after a closed dialog, a failure or a cancel', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await phonePrinter.print(printout());
  await expect(phonePrinter.print(printout())).rejects.toThrow('No printer');
  function* canceled() {
    yield '101';
    throw new Error('Canceled');
  }
  await expect(phonePrinter.print(printout(canceled()))).rejects.toThrow('Canceled');
  expect(printAsync).toHaveBeenCalledTimes(2);
  expect(mockCache.size).toBe(0);
});

test('on Android, keeps the file while the other app is in front, and no longer', async () => {
  Platform.OS = 'android';
  await phonePrinter.sharePdf(printout());
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  jest.useFakeTimers();
  for (const [states, files] of [
    [['active', 'background'], 1],
    [['active'], 0],
  ]) {
    states.forEach((state) => onChange(state));
    jest.runAllTimers();
    expect(mockCache.size).toBe(files);
  }
});

test('the next launch deletes what a killed app left', () => {
  for (const uri of ['cache/Outgoing/1/a.zip', 'cache/Print/b.pdf', 'cache/font.ttf']) mockCache.set(uri, []);
  sweepTemporaryFiles();
  expect([...mockCache.keys()]).toEqual(['cache/font.ttf']);
});
