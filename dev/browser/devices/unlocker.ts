import type { Unlocker } from '@/core/ports/unlock';

import { report } from '../activity';
import { switches } from '../switches';

const PROMPT_MS = 1_000;

/** As under an iPhone's Face ID, the app is not in front meanwhile. */
async function showPrompt() {
  const inFront = switches.getState().phase === 'active';
  if (inFront) switches.setState({ phase: 'inactive' });
  await new Promise((resolve) => setTimeout(resolve, PROMPT_MS));
  if (inFront && switches.getState().phase === 'inactive') switches.setState({ phase: 'active' });
}

export const unlocker: Unlocker = {
  async unlock(reason) {
    report('Unlock', reason);
    if (switches.getState().slowUnlock) await showPrompt();
    return switches.getState().unlock;
  },
};
