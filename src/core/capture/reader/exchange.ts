import { Mutex } from 'async-mutex';

import { ReaderError, rethrowExplained, type ReaderFault } from './faults';
import {
  decodeHeader,
  encodeHeader,
  ERRORS,
  FROM_READER,
  HEADER_BYTES,
  READER_MTU,
  READY_MARKS,
  TO_READER,
} from './protocol';
import type { BluetoothConnection, BluetoothLink } from '../../ports/bluetooth';
import type { Clock } from '../../ports/clock';

const SILENCE_MS = 5_000;
const EMPTY_READ_PAUSE_MS = 100;

const FAULT_OF_ERROR: Record<number, ReaderFault> = {
  [ERRORS.sensor]: 'sensor',
  [ERRORS.timedOut]: 'no_finger',
  [ERRORS.badChecksum]: 'garbled',
};

export interface ReaderPorts {
  bluetooth: BluetoothLink;
  clock: Pick<Clock, 'after'>;
}

interface Request {
  command: number;
  param1?: number;
  /** The length that the reply's payload must have. */
  payloadBytes?: number;
  /** How long the reader may take to begin its reply. */
  patienceMs?: number;
  signal?: AbortSignal;
  onSent?(): void;
  onReceived?(bytes: number): void;
}

/** A canceled exchange must hang up before the next one connects. */
const radio = new Mutex();

/** Connects, sends one command, and resolves to the payload of its reply. Rejects with a `ReaderError`. */
export function exchange({ bluetooth, clock }: ReaderPorts, readerId: string, request: Request) {
  const connectAndAsk = async () => {
    await bluetooth.prepare('connect');
    if (request.signal?.aborted) throw new ReaderError('canceled');
    const connection = await bluetooth.connect(readerId, READER_MTU);
    const watch = watchOver(connection, clock, request.signal);
    try {
      return await ask(connection, watch, request);
    } finally {
      // The reader has no command to stop a capture: hanging up does it.
      await connection.disconnect();
    }
  };
  return radio.runExclusive(connectAndAsk).catch(rethrowExplained);
}

/** Ends whichever step is under way when the link drops, the reader goes quiet or the caller cancels. */
function watchOver(connection: BluetoothConnection, clock: ReaderPorts['clock'], signal?: AbortSignal) {
  let failure = signal?.aborted ? new ReaderError('canceled') : undefined;
  let interrupt: ((error: ReaderError) => void) | undefined;
  const failWith = (fault: ReaderFault) => () => {
    failure ??= new ReaderError(fault);
    interrupt?.(failure);
  };
  connection.onDisconnect(failWith('dropped'));
  signal?.addEventListener('abort', failWith('canceled'));

  function step<Result>(start: () => Promise<Result>, patienceMs = SILENCE_MS): Promise<Result> {
    if (failure) return Promise.reject(failure);
    const stopTimer = clock.after(patienceMs, failWith('silent'));
    return new Promise<Result>((resolve, reject) => {
      interrupt = reject;
      start().then(resolve, reject);
    }).finally(stopTimer);
  }
  const pause = () => step(() => new Promise<void>((resume) => clock.after(EMPTY_READ_PAUSE_MS, resume)));
  return { step, pause };
}

type Watch = ReturnType<typeof watchOver>;

async function ask(connection: BluetoothConnection, watch: Watch, request: Request): Promise<Uint8Array> {
  const { command, param1, payloadBytes = 0, patienceMs, onSent, onReceived } = request;
  const notified = new Promise<Uint8Array>((resolve) =>
    connection.onNotification(FROM_READER, (bytes) => bytes.length === HEADER_BYTES && resolve(bytes)),
  );
  await watch.step(() => connection.write(TO_READER, encodeHeader({ command, param1 })));
  onSent?.();

  const notice = await watch.step(() => notified, patienceMs);
  const mustRead = READY_MARKS.some((mark) => mark === notice[0]);
  const reply = decodeHeader(mustRead ? await pull(connection, watch, HEADER_BYTES) : notice);
  if (!reply) throw new ReaderError('garbled');
  if (reply.error !== ERRORS.none) throw new ReaderError(FAULT_OF_ERROR[reply.error] ?? 'refused');
  if (reply.command !== command || (payloadBytes > 0 && reply.length !== payloadBytes)) {
    throw new ReaderError('garbled');
  }
  return pull(connection, watch, payloadBytes, onReceived);
}

/** The reader streams nothing. Each read takes the next chunk, of any size and with no framing. */
async function pull(
  connection: BluetoothConnection,
  watch: Watch,
  length: number,
  onReceived?: (bytes: number) => void,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  for (let received = 0, idleMs = 0; received < length;) {
    const chunk = (await watch.step(() => connection.read(FROM_READER))).subarray(0, length - received);
    bytes.set(chunk, received);
    received += chunk.length;
    idleMs = chunk.length > 0 ? 0 : idleMs + EMPTY_READ_PAUSE_MS;
    if (idleMs > SILENCE_MS) throw new ReaderError('silent');
    if (idleMs > 0) await watch.pause();
    else onReceived?.(received);
  }
  return bytes;
}
