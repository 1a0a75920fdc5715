import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync as canComposeMail } from 'expo-mail-composer';
import { sendSMSAsync } from 'expo-sms';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Handoff } from '../../core/ports/handoff';

const dialable = (number: string) => number.replace(/[^\d+]/g, '');

/** What iOS answers to a second tap, while its composer is opening. */
const ALREADY_OPEN = /_PENDING$|_IN_PROGRESS$/;

/** Each library rejects where no app can take over. */
const opens = (opening: Promise<unknown>) =>
  opening.then(
    () => true,
    ({ code = '' }: { code?: string }) => ALREADY_OPEN.test(code),
  );

export const handoff: Handoff = {
  async call(number) {
    const link = `tel:${dialable(number)}`;
    // An iPhone also rejects when its question "Call?" is canceled.
    return (await opens(openURL(link))) || canOpenURL(link);
  },
  text: (number) => opens(sendSMSAsync(dialable(number), '')),
  // The composer on iOS knows only Apple's Mail, and a link reaches the others.
  mail: async (address, subject) =>
    opens(
      (await canComposeMail())
        ? composeAsync({ recipients: [address], subject })
        : openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`),
    ),
  directions(address) {
    const start = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    return opens(openURL(start + encodeURIComponent(address)));
  },
  browse: async (url) => void (await openBrowserAsync(url)),
  openDeviceSettings: openSettings,
  copy: async (text) => void (await setStringAsync(text)),
  clearClipboard: async () => void (await setStringAsync('').catch(() => false)),
};
