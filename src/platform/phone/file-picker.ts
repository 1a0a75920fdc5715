import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../../core/ports/file-picker';

/** Mail apps and drives label a CSV file in each of these ways. */
const CSV_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export const filePicker: FilePicker = {
  async pickCsv(mostBytes) {
    const picked = (await getDocumentAsync({ type: CSV_TYPES, copyToCacheDirectory: false })).assets?.[0];
    if (!picked) return undefined;
    const file = new File(picked.uri);
    try {
      return { name: picked.name, bytes: (picked.size ?? 0) > mostBytes ? undefined : await file.bytes() };
    } finally {
      // iOS hands over a copy. Android hands over the notary's own file.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
