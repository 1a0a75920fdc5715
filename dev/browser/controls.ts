import { activity } from './activity';
import { lens } from './devices/id-cameras';
import { leaveFor } from './devices/lifecycle';
import { damageDatabase, dumpDatabase } from './devices/sqlite';
import { switches, type Switches } from './switches';
import { endTrialIn } from './trial';

/** All that the dev panel can do. Browser tests reach it as `window.devPanel`. */
export const controls = {
  set: (changes: Partial<Switches>) => void switches.setState(changes),
  showLicense: (payload: string) => lens.setState({ held: payload }),
  showPassport: (lines: string[]) => lens.setState({ page: lines }),
  leaveFor,
  endTrialIn,
  events: () => activity.getState(),
  dumpDatabase,
  damageDatabase,
};

declare global {
  interface Window {
    devPanel: typeof controls;
  }
}
