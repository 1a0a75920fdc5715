import type { Response } from 'express';

import { busy } from '../refusal';

/** Costs about as much as its connection does, so it is never counted or refused. */
export const SLIGHT_BYTES = 32_000;
const ACCOUNT_BYTES = 12_000_000;
const INSTANCE_BYTES = 100_000_000;
/** The part of the free room that one body may take. As an instance fills, the largest are turned away first. */
const LARGEST_SHARE = 1 / 6;
const STALLED_MS = 60_000;

/** A body is in memory for as long as the caller takes to send or read it. This bounds how many bytes are. */
export function createTransfers() {
  const heldBy = new Map<string, number>();
  let free = INSTANCE_BYTES;

  function count(notaryId: string, bytes: number) {
    const held = (heldBy.get(notaryId) ?? 0) + bytes;
    if (held > 0) heldBy.set(notaryId, held);
    else heldBy.delete(notaryId);
    free -= bytes;
  }

  function refuseIfFull(notaryId: string) {
    if ((heldBy.get(notaryId) ?? 0) >= ACCOUNT_BYTES) throw busy();
  }

  return {
    refuseIfFull,

    /** Counts the bytes until the reply has left or the caller has, or refuses. */
    hold(notaryId: string, bytes: number, response: Response): void {
      const { socket } = response.req;
      if (bytes <= SLIGHT_BYTES || socket.destroyed) return;
      refuseIfFull(notaryId);
      if (bytes > free * LARGEST_SHARE) throw busy();

      count(notaryId, bytes);
      // A reply that waits behind another on its connection is not told when that closes.
      const release = () => {
        socket.off('close', release);
        count(notaryId, -bytes);
        bytes = 0;
      };
      socket.setTimeout(STALLED_MS).on('close', release);
      response.on('close', release);
    },
  };
}
