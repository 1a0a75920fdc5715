import { Directory, type File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { withTemporaryFile } from './temporary-files';
import { ExplainedError } from '../../core/errors';
import type { Files } from '../../core/ports/output';

/** What iOS and Android reject with when the picker is closed. */
const NO_FOLDER_CHOSEN = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function unlessClosed(error: { code: string }): undefined {
  if (!NO_FOLDER_CHOSEN.includes(error.code)) throw error;
}

function freeName(folder: Directory, { name, extension }: File): string {
  // Most folders do not tell capitals from small letters.
  const taken = new Set(folder.list().map((item) => item.name.toLowerCase()));
  const stem = name.slice(0, name.length - extension.length);
  let free = name;
  for (let copy = 2; taken.has(free.toLowerCase()); copy++) free = `${stem}-copy-${copy}${extension}`;
  return free;
}

async function copyInto(folder: Directory, file: File): Promise<string> {
  const name = freeName(folder, file);
  if (name !== file.name) file.rename(name);
  try {
    await file.copy(folder);
  } catch {
    // Part of a file would pass for all of it.
    folder
      .list()
      .find((item) => item.name === name)
      ?.delete();
    throw new ExplainedError('That folder didn’t take the file. It may be full, so try another.');
  }
  return name;
}

export const phoneFiles: Files = {
  async chooseFolder() {
    const folder = await Directory.pickDirectoryAsync().catch(unlessClosed);
    // The file is finished in the cache, so that a killed app leaves no half of it in the folder.
    return (
      folder && {
        save: (outgoing) => withTemporaryFile(outgoing, 'this app', (file) => copyInto(folder, file)),
      }
    );
  },
  async share(outgoing) {
    if (!(await isAvailableAsync()))
      throw new ExplainedError('This device can’t share files. Save it to a folder.');
    await withTemporaryFile(outgoing, 'another app', ({ uri }) =>
      shareAsync(uri, { mimeType: outgoing.mimeType }),
    );
  },
};
