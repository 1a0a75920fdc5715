import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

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
function removeOnceRead(folder: Directory) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restart = (state: string | null) => {
    clearTimeout(timer);
    if (state !== 'active') return;
    timer = setTimeout(() => {
      watching.remove();
      remove(folder);
    }, READING_TIME_MS);
  };
  const watching = AppState.addEventListener('change', restart);
  restart(AppState.currentState);
}

/** Writes the file to the app's private cache for as long as the system needs it. */
export async function withTemporaryFile(
  outgoing: OutgoingFile,
  handOver: (uri: string) => Promise<void>,
): Promise<void> {
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER, randomUUID());
  let stillNeeded = false;
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, outgoing.name);
    file.create();
    const handle = file.open();
    await outgoing.produce(async (chunk) => handle.writeBytes(chunk)).finally(() => handle.close());
    await handOver(file.uri);
    stillNeeded = Platform.OS === 'android';
  } finally {
    if (stillNeeded) removeOnceRead(folder);
    else remove(folder);
  }
}
