import { useEffect, useState, type ReactNode } from 'react';

import { Column, EmptyState } from '@/design';

const LOCK = 'phone';

const isTaken = navigator.locks.query().then(({ held = [] }) => held.some(({ name }) => name === LOCK));
const ownTurn = new Promise<void>((begin) => navigator.locks.request(LOCK, () => new Promise(() => begin())));

/** SQLite in a browser serves one tab, so any other waits its turn. */
export function InOneTab({ children }: { children: ReactNode }) {
  const [turn, setTurn] = useState<'own' | 'another'>();
  useEffect(() => {
    void isTaken.then(async (taken) => {
      if (taken) setTurn('another');
      await ownTurn;
      setTurn('own');
    });
  }, []);

  if (turn !== 'another') return turn && children;
  return (
    <Column fill justify="center">
      <EmptyState
        icon="browsers-outline"
        title="This phone is open in another tab"
        message="Close that tab to use it here. A private window is a second phone."
      />
    </Column>
  );
}
