import './native-sides';
import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

// What jest-expo's presets leave without a native side.

jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));
jest.mock('react-native-quick-crypto', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 38.57661, longitude: -121.49342, accuracy: 4.748651528 },
    timestamp: Date.now() - 0.25,
  })),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sealbook://${path}`,
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
// The router's testing library would put a partial mock in its place.
jest.dontMock('react-native-reanimated');

// Libraries warn of views that exist only on a phone, and of each other's deprecations.
jest.spyOn(console, 'warn').mockImplementation();

// On a first run, each screen is compiled while a test waits for it.
configure({ asyncUtilTimeout: 60_000 });
jest.setTimeout(240_000);
