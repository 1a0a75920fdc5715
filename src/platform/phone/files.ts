import { Directory, Paths, type File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { withTemporaryFile } from './temporary-files';
import { ExplainedError } from '../../core/errors';
import type { Files } from '../../core/ports/output';

/** What iOS and Android reject with when the picker is closed. */
const NO_FOLDER_CHOSEN = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function unlessClosed(error: { code: string }): undefined {
  if (!NO_FOLDER_CHOSEN.includes(error.code)) throw error;
}

/** Resolves to false if the folder has a file of that name. */
async function copyInto(folder: Directory, file: File): Promise<boolean> {
  // Most folders do not tell capitals from small letters.
  const namesake = () => folder.list().find(({ name }) => name.toLowerCase() === file.name.toLowerCase());
  if (namesake()) return false;
  try {
    await file.copy(folder);
    return true;
  } catch (error) {
    // Some of Android's folders list their files by number, so only the copy finds out.
    if ((error as { code?: string }).code === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    // Part of a file would pass for all of it.
    namesake()?.delete();
    throw new ExplainedError('That folder didn’t take the file. It may be full, so try another.');
  }
}

async function saveUnderFreeName(folder: Directory, file: File): Promise<string> {
  const stem = Paths.parse(file.name).name;
  for (let copy = 2; !(await copyInto(folder, file)); copy++)
    file.rename(`${stem}-copy-${copy}${file.extension}`);
  return file.name;
}

export const phoneFiles: Files = {
  async chooseFolder() {
    const folder = await Directory.pickDirectoryAsync().catch(unlessClosed);
    // The file is finished in the cache, so that a killed app leaves no half of it in the folder.
    return (
      folder && {
        save: (outgoing) =>
          withTemporaryFile(outgoing, 'this app', (file) => saveUnderFreeName(folder, file)),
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
