import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsHidden } from './layers/Hideable';

/** A browser reads out the roles `alert` and `status`. A phone's screen reader has to be told. */
export function announce(message: string): void {
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Says each new message once. Behind the lock or signer mode, it waits until the notary is back. */
export function useAnnounce(message: string | false | undefined): void {
  const hidden = useIsHidden();
  const said = useRef<typeof message>(undefined);
  useEffect(() => {
    if (hidden || said.current === message) return;
    said.current = message;
    if (message) announce(message);
  }, [hidden, message]);
}

/** `useAnnounce` for a component that seldom needs it. */
export function Announcement({ message }: { message: string }) {
  useAnnounce(message);
  return null;
}
