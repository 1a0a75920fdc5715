import { millisecondsInHour } from 'date-fns/constants';

import type { Locator } from '@/core/ports/location';

import { switches } from '../switches';

const SACRAMENTO = { lat: 38.57661, lng: -121.49342, accuracyM: 8 };

export const locator: Locator = {
  async locate() {
    const { location } = switches.getState();
    if (location === 'denied') return null;
    if (location === 'silent') return new Promise(() => undefined);
    return { ...SACRAMENTO, takenAt: Date.now() - (location === 'stale' ? millisecondsInHour : 0) };
  },
};
