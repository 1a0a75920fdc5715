import type { Clock } from './ports/clock';

const FRAME_MS = 16;

/** Long work awaits the result between steps. Once a frame's time has passed, it lets the screen have a turn. */
export function breather(clock: Clock): () => Promise<void> {
  let since = clock.now().getTime();
  return async () => {
    if (Math.abs(clock.now().getTime() - since) < FRAME_MS) return;
    await new Promise<void>((resolve) => clock.after(0, resolve));
    since = clock.now().getTime();
  };
}
