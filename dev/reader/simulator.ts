import { drawThumbprint } from './thumbprint';
import {
  COMMANDS,
  decodeHeader,
  encodeHeader,
  ERRORS,
  FROM_READER,
  FULL_IMAGE,
  READY_MARKS,
  TO_READER,
} from '../../src/core/capture/reader/protocol';
import { BluetoothError, type BluetoothConnection, type BluetoothLink } from '../../src/core/ports/bluetooth';

export const SIMULATED_FAULTS = {
  none: 'Works',
  off: 'Bluetooth is off',
  denied: 'Permission denied',
  absent: 'Out of range',
  untouched: 'Waits for a finger',
  no_finger: 'No finger',
  blank: 'Blank image',
  sensor: 'Sensor failure',
  bad_checksum: 'Bad checksum',
  silent: 'Goes silent mid-image',
  dropped: 'Drops mid-image',
};

type SimulatedFault = keyof typeof SIMULATED_FAULTS;

export const SIMULATED_READER = { id: 'CC:35:5A:00:41:17', name: 'Unity20BT2-BLE-4117' };
const BYSTANDER = { id: '5C:F3:70:12:9A:02', name: 'Kitchen speaker' };

/** One of them is as long as a header. */
const CHUNK_SIZES = [180, 298, 20, 180, 12, 244, 1, 298, 180, 512];
const EMPTY_READ_EVERY = 300;
const UNKNOWN_COMMAND = 0xff;
const DELAYS_MS = { radio: 150, finger: 500, everyTenthRead: 10 };

const wait = (milliseconds: number) => new Promise((resume) => setTimeout(resume, milliseconds));

/** A Unity 20 and the radio that reaches it. `fault` is asked at each step, so it can change at any time. */
export function simulatedReader(
  fault: () => SimulatedFault = () => 'none',
  chunkSizes = CHUNK_SIZES,
): BluetoothLink {
  let prints = 0;
  return {
    async prepare() {
      const now = fault();
      if (now === 'off' || now === 'denied') throw new BluetoothError(now);
    },
    scan(onFound) {
      const advertising = setInterval(() => {
        onFound({ ...BYSTANDER, services: [] });
        if (fault() !== 'absent') onFound({ ...SIMULATED_READER, services: [] });
      }, DELAYS_MS.radio);
      return () => clearInterval(advertising);
    },
    async connect(peripheralId) {
      await wait(DELAYS_MS.radio);
      if (fault() === 'absent' || peripheralId !== SIMULATED_READER.id) throw new BluetoothError('failed');
      return connection(fault, chunkSizes, () => drawThumbprint(++prints));
    },
  };
}

function replyTo(bytes: Uint8Array, fault: SimulatedFault, takeThumbprint: () => Uint8Array): Uint8Array[] {
  const request = decodeHeader(bytes);
  if (!request) return [encodeHeader({ command: bytes[1] ?? 0, error: ERRORS.badChecksum })];
  if (request.command === COMMANDS.version) return [encodeHeader({ ...request, param1: 0x02, param2: 0x31 })];

  const failing = (error: number) => [encodeHeader({ ...request, error })];
  if (request.command !== COMMANDS.capture || request.param1 !== FULL_IMAGE.param1)
    return failing(UNKNOWN_COMMAND);
  if (fault === 'no_finger') return failing(ERRORS.timedOut);
  if (fault === 'sensor') return failing(ERRORS.sensor);
  const image =
    fault === 'blank' ? new Uint8Array(FULL_IMAGE.width * FULL_IMAGE.height).fill(245) : takeThumbprint();
  const withSurplus = new Uint8Array(image.length + 7);
  withSurplus.set(image);
  return [encodeHeader({ ...request, length: image.length }), withSurplus];
}

function connection(
  fault: () => SimulatedFault,
  chunkSizes: number[],
  takeThumbprint: () => Uint8Array,
): BluetoothConnection {
  let listeners: { notify?(bytes: Uint8Array): void; drop?(): void } = {};
  let header: Uint8Array | undefined;
  let image: Uint8Array | undefined;
  let sent = 0;
  let reads = 0;

  async function answer(command: Uint8Array) {
    await wait(command[1] === COMMANDS.capture ? DELAYS_MS.finger : DELAYS_MS.radio);
    if (fault() === 'untouched' && command[1] === COMMANDS.capture) return;
    const [reply = new Uint8Array(), payload] = replyTo(command, fault(), takeThumbprint);
    if (fault() === 'bad_checksum') reply.set([~(reply[11] ?? 0)], 11);
    if (!payload) return listeners.notify?.(reply);
    [header, image, sent] = [reply, payload, 0];
    listeners.notify?.(Uint8Array.of(READY_MARKS[0], ...reply.subarray(1)));
  }

  return {
    async write({ id }, bytes) {
      if (id !== TO_READER.id) throw new BluetoothError('failed');
      void answer(bytes);
    },
    async read({ id }) {
      if (id !== FROM_READER.id) throw new BluetoothError('failed');
      const unreadHeader = header;
      header = undefined;
      if (unreadHeader) return unreadHeader;

      if (++reads % 10 === 0) await wait(DELAYS_MS.everyTenthRead);
      const midway = !!image && sent > image.length / 2 && fault();
      if (midway === 'dropped') {
        listeners.drop?.();
        throw new BluetoothError('dropped');
      }
      if (!image || midway === 'silent' || reads % EMPTY_READ_EVERY === 0) return new Uint8Array();
      const chunk = image.slice(sent, sent + (chunkSizes[reads % chunkSizes.length] ?? 0));
      sent += chunk.length;
      return chunk;
    },
    onNotification({ id }, listener) {
      if (id === FROM_READER.id) listeners.notify = listener;
    },
    onDisconnect(listener) {
      listeners.drop = listener;
    },
    async disconnect() {
      listeners = {};
    },
  };
}
