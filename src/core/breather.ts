import type { Clock } from './ports/clock';

const FRAME_MS = 16;

/** Lets in whatever waits for the thread: a touch, a reply, or the result of a statement. */
export const nextTurn = (clock: Clock) => new Promise<void>((resolve) => clock.after(0, resolve));

/** Long work awaits the result between steps. Once a frame's time has passed, it lets the screen have a turn. */
export function breather(clock: Clock): () => Promise<void> {
  let since = clock.now().getTime();
  return async () => {
    if (Math.abs(clock.now().getTime() - since) < FRAME_MS) return;
    await nextTurn(clock);
    since = clock.now().getTime();
  };
}
