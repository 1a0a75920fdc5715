import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { isPermitted } from './permission';
import type { Locator } from '../../core/ports/location';

export const locator: Locator = {
  async locate() {
    try {
      if (!(await isPermitted(getForegroundPermissionsAsync, requestForegroundPermissionsAsync))) return null;
      // A fix is asked for while the notary types, so Android must not interrupt with its settings.
      const { coords, timestamp } = await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp };
    } catch {
      return null;
    }
  },
};
