// The SecuGen Unity 20's wire format. Commands and replies open with the same twelve bytes.

export const READER_SERVICE = '0000fda0-0000-1000-8000-00805f9b34fb';
export const FROM_READER = { service: READER_SERVICE, id: '00002bb1-0000-1000-8000-00805f9b34fb' };
export const TO_READER = { service: READER_SERVICE, id: '00002bb2-0000-1000-8000-00805f9b34fb' };
export const READER_NAME_PREFIX = 'Unity20';
export const READER_MTU = 301;

export const COMMANDS = { version: 0x05, capture: 0x43 } as const;
export const ERRORS = { none: 0x00, sensor: 0x02, timedOut: 0x08, badChecksum: 0x28 } as const;
/** In a notification's first byte, either one means that the reply is ready to be read. */
export const READY_MARKS = [0x4e, 0x6e] as const;

/** Uncompressed 8-bit gray, row by row from the top. */
export const FULL_IMAGE = { param1: 0x0001, width: 300, height: 400 } as const;

export const HEADER_BYTES = 12;

interface Header {
  command: number;
  param1: number;
  param2: number;
  /** Of the payload that follows. */
  length: number;
  error: number;
}

const checksumOf = (header: Uint8Array) => header.subarray(0, 11).reduce((sum, byte) => sum + byte, 0) % 256;

export function encodeHeader(header: Pick<Header, 'command'> & Partial<Header>): Uint8Array {
  const { command, param1 = 0, param2 = 0, length = 0, error = ERRORS.none } = header;
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  view.setUint8(1, command);
  view.setUint16(2, param1, true);
  view.setUint16(4, param2, true);
  view.setUint32(6, length, true);
  view.setUint8(10, error);
  view.setUint8(11, checksumOf(bytes));
  return bytes;
}

/** Undefined when the checksum is wrong. */
export function decodeHeader(bytes: Uint8Array): Header | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  if (view.getUint8(11) !== checksumOf(bytes)) return undefined;
  return {
    command: view.getUint8(1),
    param1: view.getUint16(2, true),
    param2: view.getUint16(4, true),
    length: view.getUint32(6, true),
    error: view.getUint8(10),
  };
}
