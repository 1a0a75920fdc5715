import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { afterTimeInFront } from './lifecycle';
import type { OutgoingFile } from '../../core/ports/output';

const OUTGOING_FOLDER = 'Outgoing';
/** Where expo-print renders. */
const PRINT_FOLDER = 'Print';
const READING_TIME_MS = 60_000;

function remove(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** Deletes what a print or share left behind when the app was killed. */
export function sweepTemporaryFiles(): void {
  for (const name of [OUTGOING_FOLDER, PRINT_FOLDER]) remove(new Directory(Paths.cache, name));
}

/**
 * On Android, printing returns as its dialog opens, and sharing can return before the other app has opened
 * the file. Neither reports the end, so the file goes once Sealbook has been back in front for a while.
 */
const removeOnceRead = (folder: Directory) => afterTimeInFront(READING_TIME_MS, () => remove(folder));

/** Writes the file to the app's private cache, for as long as its reader needs it. */
export async function withTemporaryFile<Result>(
  outgoing: OutgoingFile,
  reader: 'this app' | 'another app',
  handOver: (file: File) => Promise<Result>,
): Promise<Result> {
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER, randomUUID());
  let stillNeeded = false;
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, outgoing.name);
    file.create();
    const handle = file.open();
    await outgoing.produce(async (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
    const result = await handOver(file);
    stillNeeded = reader === 'another app' && Platform.OS === 'android';
    return result;
  } finally {
    if (stillNeeded) removeOnceRead(folder);
    else remove(folder);
  }
}
