import { encode } from 'fast-png';

import { exchange, type ReaderPorts } from './exchange';
import { ReaderError } from './faults';
import { COMMANDS, FULL_IMAGE } from './protocol';

/** The reader has a timeout of its own for a missing finger. This is for one that never answers. */
const FINGER_PATIENCE_MS = 30_000;
/** Gray levels between the darkest and the lightest pixel of even a faint print. */
const LEAST_CONTRAST = 32;

export type CaptureProgress = { stage: 'connecting' | 'waiting' } | { stage: 'receiving'; percent: number };

interface CaptureOptions {
  signal: AbortSignal;
  onProgress(progress: CaptureProgress): void;
}

/** Takes one print and resolves to it as a PNG. Rejects with a `ReaderError`. */
export async function captureThumbprint(
  ports: ReaderPorts,
  readerId: string,
  { signal, onProgress }: CaptureOptions,
): Promise<Uint8Array> {
  const { param1, width, height } = FULL_IMAGE;
  let reported: number | undefined;
  onProgress({ stage: 'connecting' });
  const pixels = await exchange(ports, readerId, {
    command: COMMANDS.capture,
    param1,
    payloadBytes: width * height,
    patienceMs: FINGER_PATIENCE_MS,
    signal,
    onSent: () => onProgress({ stage: 'waiting' }),
    onReceived(bytes) {
      const percent = Math.floor((100 * bytes) / (width * height));
      if (percent !== reported) onProgress({ stage: 'receiving', percent });
      reported = percent;
    },
  });

  const darkest = pixels.reduce((least, pixel) => Math.min(least, pixel));
  if (pixels.every((pixel) => pixel - darkest < LEAST_CONTRAST)) throw new ReaderError('no_finger');
  return encode({ width, height, data: pixels, channels: 1 });
}
