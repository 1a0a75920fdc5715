import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/core/ports/file-picker';

/** The browser's file dialog. */
export const filePicker: FilePicker = {
  async pickCsv(mostBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return (
      file && {
        name: file.name,
        bytes: file.size > mostBytes ? undefined : new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};
