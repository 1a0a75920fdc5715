import { ExplainedError } from '../../errors';
import { BluetoothError } from '../../ports/bluetooth';

const MESSAGES = {
  off: 'Bluetooth is off. Turn it on, then try again.',
  denied: 'Sealbook isn’t allowed to use Bluetooth. Allow it in the phone’s settings, then try again.',
  unsupported: 'This device can’t connect to a Bluetooth reader.',
  location_off: 'This phone finds Bluetooth readers only while Location is on. Turn it on, then try again.',
  location_denied:
    'This phone finds Bluetooth readers only if Sealbook may use precise location. Allow it in the phone’s settings, then try again.',
  failed: 'The reader couldn’t be reached. Check that it is switched on and nearby.',
  dropped: 'The connection to the reader dropped. Keep it close to the phone and try again.',
  silent: 'The reader stopped answering. Switch it off and on, then try again.',
  garbled: 'The reader’s answer was damaged on the way. Try again.',
  no_finger: 'The reader didn’t find a finger. Press it flat on the glass and hold still.',
  sensor: 'The reader’s sensor isn’t working. Wipe the glass, then switch the reader off and on.',
  refused: 'The reader turned down the request. Check that it is a SecuGen Unity 20.',
  canceled: 'The capture was canceled.',
};

export type ReaderFault = keyof typeof MESSAGES;

export class ReaderError extends ExplainedError {
  constructor(readonly fault: ReaderFault) {
    super(MESSAGES[fault]);
  }
}

export function rethrowExplained(error: unknown): never {
  throw error instanceof BluetoothError ? new ReaderError(error.fault) : error;
}
