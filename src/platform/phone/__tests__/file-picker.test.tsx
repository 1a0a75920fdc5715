import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { native } from './native-sides';

const { filePicker } = jest.requireActual('../file-picker');

function choose(size) {
  const file = new File(Paths.cache, 'old.csv');
  file.write(new Uint8Array(size));
  const assets = [{ uri: file.uri, name: 'old.csv', size }];
  native.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return file;
}

test.each([
  [3, 3],
  [4, undefined],
])('of a file of %i bytes, %s are read, and only a copy is deleted', async (size, read) => {
  const file = choose(size);
  expect((await filePicker.pickCsv(3)).bytes?.length).toBe(read);
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('closing the picker is no failure', async () => {
  expect(await filePicker.pickCsv(3)).toBeUndefined();
});
