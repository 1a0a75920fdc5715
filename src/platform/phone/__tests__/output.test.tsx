import { Directory, File, Paths } from 'expo-file-system';
import { PDFDocument } from 'pdf-lib';
import { AppState, Platform } from 'react-native';

import { phoneFiles } from '../files';
import { phonePrinter } from '../printer';
import { sweepTemporaryFiles } from '../temporary-files';
import { coded, native } from './native-sides';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const { ExpoPrint, ExpoSharing } = native;
const picked = new Directory('file:///mock/picked/directory');

const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof File ? item.name : filesIn(item)));

const printout = (parts = ['101']) => ({
  title: 'Notary journal 2027-01-07',
  orientation: 'landscape',
  css: '',
  parts,
});
const archive = (byte) => ({
  name: 'Journal.zip',
  mimeType: 'application/zip',
  produce: (write) => write(Uint8Array.of(byte)),
});

/** Makes a page as wide as each number in the HTML's body. */
async function drawPages({ html }) {
  const pdf = await PDFDocument.create();
  for (const width of html.split('<body>')[1].match(/\d+/g))
    pdf.addPage([Number(width), 612]).drawText(width);
  const file = new File(Paths.cache, 'Print', 'part.pdf');
  file.create({ intermediates: true });
  file.write(await pdf.save({ objectsPerTick: Infinity }));
  return { uri: file.uri };
}

const watchers = new Set();
async function spendFiveMinutes(state) {
  watchers.forEach((watcher) => watcher(state));
  await jest.advanceTimersByTimeAsync(300_000);
}

beforeEach(() => {
  jest.clearAllMocks().useFakeTimers();
  ExpoPrint.printToFileAsync.mockImplementation(drawPages);
  AppState.addEventListener.mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  picked.create({ intermediates: true });
});
afterEach(async () => {
  await spendFiveMinutes('active');
  jest.useRealTimers();
  picked.delete();
  expect([...filesIn(Paths.cache), ...watchers]).toEqual([]);
});

describe('sharing', () => {
  test('hands over the parts as one PDF', async () => {
    let shared;
    ExpoSharing.shareAsync.mockImplementationOnce(async (uri) => (shared = new File(uri).bytesSync()));
    await phoneFiles.share(phonePrinter.toPdf(printout(['101 102', '103', '104 105'])));

    const pdf = await PDFDocument.load(shared, { throwOnInvalidObject: true });
    expect(pdf.getPages().map((page) => page.getWidth())).toEqual([101, 102, 103, 104, 105]);
    expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Notary-journal-2027-01-07.pdf$/),
      { mimeType: 'application/pdf' },
    );
  });

  test('keeps the file while the other app is in front, on Android alone', async () => {
    await phoneFiles.share(archive(1));
    await spendFiveMinutes('background');
    expect(filesIn(Paths.cache)).toEqual(Platform.select({ ios: [], android: ['Journal.zip'] }));
  });

  test('that is not available says so before any work is done', async () => {
    ExpoSharing.isAvailableAsync.mockResolvedValueOnce(false);
    await expect(phoneFiles.share(phonePrinter.toPdf(printout()))).rejects.toThrow('can’t share files');
    expect(ExpoPrint.printToFileAsync).not.toHaveBeenCalled();
  });
});

describe('saving to a folder', () => {
  test('never replaces a file, and keeps no copy', async () => {
    const folder = await phoneFiles.chooseFolder();
    for (const [byte, name] of ['Journal.zip', 'Journal-copy-2.zip', 'Journal-copy-3.zip'].entries())
      expect(await folder.save(archive(byte))).toBe(name);
    expect(Object.fromEntries(picked.list().map((file) => [file.name, file.bytesSync()[0]]))).toEqual({
      'Journal.zip': 0,
      'Journal-copy-2.zip': 1,
      'Journal-copy-3.zip': 2,
    });
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('takes the next name where only the copy finds that one is taken', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(coded('ERR_DESTINATION_ALREADY_EXISTS'));
    await (await phoneFiles.chooseFolder()).save(archive(1));
    expect(filesIn(picked)).toEqual(['Journal-copy-2.zip']);
  });

  test('tells a closed picker from one that failed', async () => {
    const closed = Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValueOnce(coded(closed))
      .mockRejectedValueOnce(coded('ERR_PICKING_IN_PROGRESS'));
    expect(await phoneFiles.chooseFolder()).toBeUndefined();
    await expect(phoneFiles.chooseFolder()).rejects.toThrow('IN_PROGRESS');
  });

  test('leaves no part of a file in a folder that fills up', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      picked.createFile('Journal.zip', null);
      throw new Error('No space left on device');
    });
    await expect((await phoneFiles.chooseFolder()).save(archive(1))).rejects.toThrow('didn’t take the file');
    expect(filesIn(picked)).toEqual([]);
  });
});

describe('printing', () => {
  test('fails when it is not available or is canceled halfway, but not when its dialog is closed', async () => {
    ExpoPrint.print
      .mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'))
      .mockRejectedValueOnce(coded('ERR_UNEXPECTED_PRINT'));
    await phonePrinter.print(printout());
    await expect(phonePrinter.print(printout())).rejects.toThrow('couldn’t print it');
    function* canceled() {
      yield '101';
      throw new Error('Canceled');
    }
    await expect(phonePrinter.print(printout(canceled()))).rejects.toThrow('Canceled');
    expect(ExpoPrint.print.mock.calls).toEqual(
      Array(2).fill([{ uri: expect.stringMatching(/\.pdf$/), orientation: 'landscape' }]),
    );
  });

  test('gives up on a dead renderer, but not while the app is away, and works the next time', async () => {
    ExpoPrint.printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    let failure;
    phonePrinter.print(printout()).catch((error) => (failure = error.message));
    await jest.advanceTimersByTimeAsync(1_000);
    await spendFiveMinutes('background');
    expect(failure).toBeUndefined();
    await spendFiveMinutes('active');
    expect(failure).toMatch('stopped drawing the pages');

    await phonePrinter.print(printout());
    expect(ExpoPrint.print).toHaveBeenCalledTimes(1);
  });
});

test('the next launch deletes what a killed app left', () => {
  const left = ['Outgoing/1/a.zip', 'Print/b.pdf', 'font.ttf'].map((path) => new File(Paths.cache, path));
  for (const file of left) file.create({ intermediates: true });
  sweepTemporaryFiles();
  expect(filesIn(Paths.cache)).toEqual(['font.ttf']);
  left[2].delete();
});
