import { setStringAsync } from 'expo-clipboard';

import type { Handoff } from '@/core/ports/handoff';

import { report } from '../activity';
import { switches } from '../switches';

async function compose(what: string, recipient: string) {
  const { composers } = switches.getState();
  if (composers) report(what, recipient);
  return composers;
}

export const handoff: Handoff = {
  call: (number) => compose('Call', number),
  text: (number) => compose('Text', number),
  mail: (address) => compose('Mail', address),
  directions: (address) => compose('Directions', address),
  browse: async (url) => report('Browse', url),
  openDeviceSettings: async () => report('Open', 'device settings'),
  async copy(text) {
    report('Copy', text);
    await setStringAsync(text);
  },
  async clearClipboard() {
    report('Clipboard', 'cleared');
    await setStringAsync('');
  },
};
