import * as z from 'zod';

import { exchange, type ReaderPorts } from './exchange';
import { rethrowExplained } from './faults';
import { COMMANDS, READER_NAME_PREFIX, READER_SERVICE } from './protocol';
import type { DeviceValue } from '../../model/journal';
import type { BluetoothLink } from '../../ports/bluetooth';

const reader = z.object({ id: z.string(), name: z.string() });
export type Reader = z.infer<typeof reader>;

export const PAIRED_READER: DeviceValue<Reader> = { name: 'reader', schema: reader };

const printMethod = z.enum(['reader', 'camera']);
export type PrintMethod = z.infer<typeof printMethod>;

/** The notary's last choice. Without one, a paired reader is used. */
export const PRINT_METHOD: DeviceValue<PrintMethod> = { name: 'print-method', schema: printMethod };

/** Reports each reader nearby once, until `signal` stops it. Rejects with a `ReaderError`. */
export async function findReaders(
  bluetooth: BluetoothLink,
  signal: AbortSignal,
  onFound: (reader: Reader) => void,
): Promise<void> {
  await bluetooth.prepare('scan').catch(rethrowExplained);
  if (signal.aborted) return;

  const seen = new Set<string>();
  let stop: (() => void) | undefined;
  const scanning = new Promise<unknown>((resolve, reject) => {
    signal.addEventListener('abort', resolve);
    stop = bluetooth.scan(({ id, name, services }) => {
      // A reader may advertise only its name, or only its service.
      const isReader = name?.startsWith(READER_NAME_PREFIX) || services.includes(READER_SERVICE);
      if (!isReader || seen.has(id)) return;
      seen.add(id);
      onFound({ id, name: name ?? 'Thumbprint reader' });
    }, reject);
  });
  await scanning.catch(rethrowExplained).finally(stop);
}

/** Resolves once the device has answered in the Unity 20's protocol. The reader needs no bonding. */
export async function checkReader(ports: ReaderPorts, readerId: string): Promise<void> {
  await exchange(ports, readerId, { command: COMMANDS.version });
}
