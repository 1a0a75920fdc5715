import type { Unlocker } from '@/core/ports/unlock';

import { report } from '../activity';
import { switches } from '../switches';

export const unlocker: Unlocker = {
  async unlock(reason) {
    report('Unlock', reason);
    return switches.getState().unlock;
  },
};
