import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from './package.json';
import { readBuildSettings } from './src/platform/phone/build-settings';
import { EXAMPLE_BUILD_SETTINGS } from './tools/example-build-settings';
import { fromRoot, runExpo } from './tools/expo';

describe('the native projects', () => {
  const project = mkdtempSync(path.join(tmpdir(), 'sealbook-prebuild-'));
  const generated = (file) => readFileSync(path.join(project, file), 'utf8');
  const appManifest = () => generated('android/app/src/main/AndroidManifest.xml');

  beforeAll(async () => {
    for (const file of ['package.json', 'app.config.ts']) cpSync(fromRoot(file), path.join(project, file));
    for (const folder of ['node_modules', 'assets', 'src'])
      symlinkSync(fromRoot(folder), path.join(project, folder));
    await runExpo(project, ['prebuild', '--no-install'], EXAMPLE_BUILD_SETTINGS);
  }, 240_000);
  afterAll(() => rmSync(project, { recursive: true }));

  test('iOS has the app’s own words for all that it asks for, and all that its libraries link', () => {
    const texts = generated('ios/Sealbook/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
    );
    const ours = expect.stringMatching(/^Sealbook /);
    expect(Object.fromEntries([...texts].map(([, thing, text]) => [thing, text]))).toEqual({
      BluetoothAlways: ours,
      Camera: ours,
      FaceID: ours,
      LocationWhenInUse: ours,
      Motion: ours,
      PhotoLibrary: ours,
      LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
    });
    expect(generated('ios/Sealbook.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('iOS starts in a scene, as Xcode 27 requires', () => {
    expect(generated('ios/Sealbook/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
    );
    expect(generated('ios/Sealbook/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('iOS may ask whether the device can call', () => {
    expect(generated('ios/Sealbook/Info.plist')).toContain('<string>tel</string>');
  });

  test('only iOS goes without the camera library’s barcode decoder', () => {
    const decoder = 'expo.camera.barcode-scanner-enabled';
    const { products } = JSON.parse(generated('node_modules/expo-camera/spm.config.json'));
    expect(products.find(({ name }) => name === 'ExpoCameraBarcodeScanning').autolinkWhen).toEqual({
      podfileProperty: decoder,
      disabledValue: JSON.parse(generated('ios/Podfile.properties.json'))[decoder],
    });
    expect(generated('android/gradle.properties')).not.toContain(decoder);
  });

  test('text is recognized with no download: by Apple on iOS, and by a model inside the app on Android', () => {
    const withoutMlKit = "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT']";
    expect(generated('node_modules/expo-mlkit-ocr/ios/ExpoMlkitOcr.podspec')).toContain(
      `${withoutMlKit} != '1'`,
    );
    expect(generated('ios/Podfile').split('\n')).toContain(`${withoutMlKit} = '1'`);
    expect(generated('node_modules/expo-mlkit-ocr/android/build.gradle')).toContain(
      "'com.google.mlkit:text-recognition:",
    );
  });

  test('Android ends up with only the permissions in use, counting those that libraries bring', () => {
    const libraryManifests = Object.keys(dependencies)
      .map((name) => fromRoot('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const tags = [appManifest(), ...libraryManifests].join().match(/<uses-permission[^>]*>/g);
    const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('both have the app’s icon and splash', () => {
    expect(generated('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    for (const image of ['AppIcon.appiconset', 'SplashScreenLogo.imageset'])
      expect(generated(`ios/Sealbook/Images.xcassets/${image}/Contents.json`)).toContain('.png');
  });

  test('both are built with SQLCipher', () => {
    expect(generated('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
    expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('Android makes no backup, and starts at the version whose camera needs no shared storage', () => {
    expect(appManifest()).toContain('android:allowBackup="false"');
    expect(generated('android/gradle.properties')).toContain('android.minSdkVersion=29');
  });
});

describe('the build settings', () => {
  test('a build stops without one, and names it', async () => {
    const variables = { ...EXAMPLE_BUILD_SETTINGS, SEALBOOK_SUPPORT_EMAIL: '' };
    await expect(runExpo('.', ['export', '--platform', 'ios'], variables)).rejects.toThrow(
      'To build the app, set SEALBOOK_SUPPORT_EMAIL to an email address.',
    );
  });

  test('none has a default', () => {
    expect(() => readBuildSettings({})).toThrow(new RegExp(Object.keys(EXAMPLE_BUILD_SETTINGS).join('.*')));
  });

  test('an address must be https, and may end in a slash', () => {
    const withApi = (address) => readBuildSettings({ ...EXAMPLE_BUILD_SETTINGS, SEALBOOK_API_URL: address });
    expect(withApi('https://journal.example/').apiUrl).toBe('https://journal.example');
    expect(() => withApi('http://journal.example')).toThrow('SEALBOOK_API_URL to an https:// address');
  });
});
