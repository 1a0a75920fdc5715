import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withPodfileProperties } from 'expo/config-plugins';

import { version } from './package.json';
import { DARK, LIGHT } from './src/design/tokens';
import { readBuildSettings } from './src/platform/phone/build-settings';

const APP_ID = 'app.sealbook.journal';

const cameraPermission =
  'Sealbook uses the camera to scan a signer’s ID and to photograph an inked thumbprint or an ID.';
const faceIDPermission = 'Sealbook uses Face ID so that only you can open your journal.';
const locationWhenInUsePermission = 'Sealbook records where each notarial act took place.';
const bluetoothAlwaysPermission = 'Sealbook uses Bluetooth to connect to your thumbprint reader.';

// The App Store wants a text for whatever a library links, even if the app never asks for it.
const photosPermission =
  'Sealbook takes its photos with the camera. It does not read your photo library, so you can say no.';
const motionUsagePermission =
  'Sealbook records only where an act took place. It does not use motion data, so you can say no.';

// Libraries ask for these on behalf of features that the app does not use. DETECT_SCREEN_CAPTURE has to
// stay: expo-screen-capture needs it at launch on Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Below Android 10, expo-image-picker opens the camera only with access to all shared storage. */
const OLDEST_ANDROID_API = 29;

const config: ExpoConfig = {
  name: 'Sealbook',
  slug: 'sealbook',
  scheme: 'sealbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT.tones.accent.fill,
  icon: './assets/icon.png',
  extra: { build: readBuildSettings(process.env) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT.tones.accent.fill,
    },
  },
  plugins: [
    // An app built with Xcode 27 stops at launch unless it has scenes.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: OLDEST_ANDROID_API } },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    // Apple's own recognizer on iOS. On Android, ML Kit's model is built into the app.
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-image-picker', { cameraPermission, microphonePermission: false, photosPermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission,
      },
    ],
    ['react-native-ble-plx', { bluetoothAlwaysPermission }],
    'react-native-quick-crypto',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: LIGHT.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK.page },
      },
    ],
  ],
};

// Leaves out ZXingObjC, which a blurred barcode can crash. iOS then reads PDF417 itself. expo-camera's own
// option for this would take Android's reader away too.
export default withPodfileProperties(config, (podfile) => {
  podfile.modResults['expo.camera.barcode-scanner-enabled'] = 'false';
  return podfile;
});
