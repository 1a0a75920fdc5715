import { useEffect, useState } from 'react';

import { trackLocation } from '@/core/rules/draft/location';
import { findPerson } from '@/core/rules/draft/parts';
import { HAND_OVER } from '@/core/rules/draft/signer-mode';
import { locateSignings } from '@/core/rules/draft/timing';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { useEditing } from '../editing';

/** Keeps a fix at hand while the editor is open, and gives it to each signature that this phone takes. */
export function useLocation(): ReturnType<typeof trackLocation> {
  const { device } = useJournal();
  const { locator, clock } = usePhone();
  const { open, view } = useEditing();
  const [location] = useState(() => trackLocation(locator, clock));
  useEffect(() => location.start(), [location]);

  useEffect(() => {
    let left = false;
    const stop = open.state.subscribe(async ({ draft }, before) => {
      const id = device.read(HAND_OVER)?.personId;
      const signedAt = id && findPerson(draft, id)?.signing?.signedAt;
      if (!signedAt || signedAt === findPerson(before.draft, id)?.signing?.signedAt) return;
      const fix = await location.current();
      // Submit does the same with its own fix.
      if (!left && !view.getState().submitting) open.change(locateSignings(fix, clock.now()));
    });
    return () => {
      left = true;
      stop();
    };
  }, [open, view, device, location, clock]);
  return location;
}
