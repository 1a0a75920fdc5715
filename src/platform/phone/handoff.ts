import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { openBrowserAsync } from 'expo-web-browser';

import type { Handoff } from '../../core/ports/handoff';

const dialable = (number: string) => number.replace(/[^\d+]/g, '');

/** Each library rejects where no app can take over. */
const opens = (opening: Promise<unknown>) =>
  opening.then(
    () => true,
    () => false,
  );

export const handoff: Handoff = {
  call: (number) => opens(openURL(`tel:${dialable(number)}`)),
  text: (number) => opens(Sms.sendSMSAsync(dialable(number), '')),
  // The composer on iOS knows only Apple's Mail, and a link reaches the others.
  mail: async (address, subject) =>
    opens(
      (await MailComposer.isAvailableAsync())
        ? MailComposer.composeAsync({ recipients: [address], subject })
        : openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`),
    ),
  browse: async (url) => void (await openBrowserAsync(url)),
  openDeviceSettings: openSettings,
  copy: async (text) => void (await setStringAsync(text)),
};
