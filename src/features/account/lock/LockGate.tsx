import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { callsForLock, type Moment } from '@/core/account/absence';
import type { Session } from '@/core/account/session';
import { Column, Curtain, DARK, SealMark, ThemeContext, useTheme } from '@/design';
import { useSession } from '@/providers/account';
import { usePhone } from '@/providers/services';

import { useIsLockOn } from './lock-setting';
import { LockScreen } from './LockScreen';

/** Signing in stands in for one unlock. A gate that mounts again, as after a crash, starts locked. */
const admitted = new WeakSet<Session>();

export function LockGate({ justSignedIn, children }: { justSignedIn: boolean; children: ReactNode }) {
  const { lifecycle, clock } = usePhone();
  const session = useSession();
  const isOn = useIsLockOn();
  const [locked, setLocked] = useState(() => isOn && (!justSignedIn || admitted.has(session)));
  const [inFront, setInFront] = useState(true);
  useEffect(() => void admitted.add(session), [session]);

  const lockIfOn = useEffectEvent(() => isOn && setLocked(true));
  useEffect(() => {
    let left: Moment | undefined;
    return lifecycle.watch((phase) => {
      const now = { wall: clock.now().getTime(), steady: performance.now() };
      if (left && callsForLock(left, now)) lockIfOn();
      if (phase === 'background') left ??= now;
      if (phase === 'active') left = undefined;
      setInFront(phase === 'active');
    });
  }, [lifecycle, clock]);

  const lockScreen = locked && (
    <ThemeContext value={DARK}>
      <LockScreen onUnlocked={() => setLocked(false)} />
    </ThemeContext>
  );
  return (
    <>
      <Curtain cover={lockScreen}>{children}</Curtain>
      {!inFront && !locked && <SwitcherCover />}
    </>
  );
}

/** Only lies on top, so that a camera, sheet or keyboard carries on beneath a system prompt. */
function SwitcherCover() {
  const style = [StyleSheet.absoluteFill, { backgroundColor: useTheme().page }];
  return (
    <Column testID="switcher-cover" align="center" justify="center" style={style}>
      <SealMark size={96} />
    </Column>
  );
}
