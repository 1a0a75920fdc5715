import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { authenticateAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal, Platform, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { commissionIdOf } from '@/core/model/commissions';
import { NotEncryptedError } from '@/core/ports/sqlite';
import { STARTERS } from '@/core/rules/packages';

import { expectScreen, fill, launch, spoken, tap, transportTo } from './native-app';
import { coded, isKeptAwake, native } from './native-sides';
import { quickCryptography as cryptography } from '../../../../dev/node/cryptography';
import { nodeDevice } from '../../../../dev/node/devices';
import { SAMPLE_PASSWORD, signInNotary, signUpNotary } from '../../../../dev/node/notary';
import { SIMULATED_READER } from '../../../../dev/reader/simulator';
import { SAMPLE_LICENSES } from '../../../../dev/samples/licenses';
import { startMemoryServer } from '../../../../dev/server/memory/start';

const ON_IOS = Platform.OS === 'ios';
const { ExpoCamera } = native;

let server, device, complaints;

beforeAll(async () => (server = await startMemoryServer()));
afterAll(() => server.stop());
beforeEach(() => {
  // The database and the server answer in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => {
  device.discard();
  expect(complaints).not.toHaveBeenCalled();
});

/** Leaves `device` as a phone whose notary has finished Setup and closed the app. */
async function phoneAfterSetup(prepare = async (notary) => undefined) {
  const notary = await signUpNotary(transportTo(server.url), { cryptography });
  const prepared = await prepare(notary);
  await notary.account.close();
  device = notary.device;
  return prepared;
}

/** With the system's scanner on an iPhone, and with the app's own view on Android. */
const isScanning = () =>
  ON_IOS
    ? ExpoCamera.launchScanner.mock.calls.length > ExpoCamera.dismissScanner.mock.calls.length
    : !!screen.UNSAFE_queryByType(CameraView);

test('a new notary signs up and finishes Setup', async () => {
  launch((device = nodeDevice({ server: transportTo(server.url), cryptography })));
  await tap(/Create/);
  await expectScreen('Create your account');
  await fill('Email', 'new@example.com');
  await fill('Password', SAMPLE_PASSWORD);
  await tap('Start free trial');

  await expectScreen('Your commission');
  await fill('Full name', 'Dana Whitlock');
  await fill('State', 'ca');
  await tap(/from a calendar/);
  if (ON_IOS) expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  fireEvent(screen.UNSAFE_getByProps({ isVisible: true, mode: 'date' }), 'confirm', new Date(2040, 5, 30));
  expect(screen.getByDisplayValue('Jun 30, 2040')).toHaveProp(
    'keyboardType',
    ON_IOS ? 'numbers-and-punctuation' : 'phone-pad',
  );
  await tap('Continue');
  await expectScreen(/California/);
  await tap('Continue');

  await expectScreen('Save your recovery key');
  const spokenKey = (await screen.findByTestId('recovery-key')).props['aria-label'];
  await tap('Copy');
  await tap('I’ve saved it');
  await fill('Recovery key', spokenKey.replace(/\W/g, ''));
  const clipboard = () => native.ExpoClipboard.setStringAsync.mock.lastCall[0];
  expect(clipboard().replace(/\W/g, '')).toBe(spokenKey.replace(/\W/g, ''));
  await tap('Confirm key');
  await expectScreen('No entries yet');
  await waitFor(() => expect(clipboard()).toBe(''));
});

test('a notary who reset the password opens the journal with the recovery key', async () => {
  const { email, recoveryKey } = await phoneAfterSetup(async (notary) => notary);
  device.discard();
  launch((device = nodeDevice({ server: transportTo(server.url), cryptography })));
  await tap(/Forgot/);
  await expectScreen('Reset your password');
  await fill('Email', email);
  await tap('Email me a code');
  await expectScreen('Check your email');
  await fill('Code', await waitFor(() => server.mails.at(-1).text.match(/\d{8}/)[0]));
  await fill('New password', 'another quiet harbor kite');
  await tap('Set new password');
  await expectScreen('Unlock your journal');
  await fill('Recovery key', recoveryKey);
  await tap('Unlock journal');
  await expectScreen('No entries yet');
});

test('an entry goes from a scan, a signature and a thumbprint to locked', async () => {
  await phoneAfterSetup();
  launch(device);
  await tap('New', 'tab');
  await expectScreen('New entry');

  await tap('Scan ID');
  const { payload } = SAMPLE_LICENSES.borrower;
  await waitFor(() => expect(isScanning()).toBe(true));
  if (ON_IOS) act(() => [{}, { data: payload }].forEach(ExpoCamera.addListener.mock.lastCall[1]));
  else fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'DL', raw: payload });
  await expectScreen('Confirm the details');
  expect(isScanning()).toBe(false);
  await tap('Use these details');

  await tap('Add documents');
  await fill('Document titles', 'Grant Deed');
  await expectScreen('Add documents');
  await tap('Add 1 document');
  await tap('State maximum $15.00');
  act(
    () => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 900, height: 300 } }),
  );
  expect(screen.queryByText('Submit')).toBeNull();
  await tap('Done typing');
  act(() => void DeviceEventEmitter.emit('keyboardDidHide', {}));

  await tap('Hand to signer');
  const layout = { x: 0, y: 0, width: 358, height: 220 };
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } });
  // Android's back button must not take a signer to the editor.
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await expectScreen(/Specimen/i);
  expect(isKeptAwake()).toBe(true);
  const stroke = Array.from({ length: 12 }, (_, step) => ({ x: 30 + 25 * step, y: step % 2 ? 40 : 160 }));
  act(() => fireGestureHandler(screen.UNSAFE_getAllByType(GestureDetector).at(-1).props.gesture, stroke));
  await tap('I agree');
  await expectScreen(/on the ink/);
  await tap(/^Taken with/);
  await tap('Bluetooth reader', 'radio');
  await tap(SIMULATED_READER.name);
  await expectScreen('Your print is saved');
  for (const button of ['Done', 'Submit']) await tap(button);
  await expectScreen('Entry 1');
  expect(await screen.findByText(/38\.5766/)).toBeOnTheScreen();
  expect(isKeptAwake()).toBe(false);
  expect(spoken()).toContainEqual(expect.stringMatching(/right thumb/));
});

test('the lock stops the camera, and keeps the screens out of reach but mounted', async () => {
  await phoneAfterSetup((notary) => notary.record());
  const { lifecycle, clock } = device;
  launch(device, { lifecycle, clock });
  await tap('New', 'tab');
  await tap('Scan ID');
  await waitFor(() => expect(isScanning()).toBe(true));

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  act(() => lifecycle.set('background'));
  clock.set(new Date(Date.now() + 180_000));
  act(() => lifecycle.set('active'));
  await expectScreen('Sealbook is locked');
  expect(isScanning()).toBe(false);
  expect(screen.getAllByRole('button')).toHaveLength(1);
  if (ON_IOS) {
    const styles = [];
    for (let view = screen.getByTestId('entry-list', { hidden: true }); view; view = view.parent)
      if (typeof view.type === 'string') styles.push(StyleSheet.flatten(view.props.style) ?? {});
    expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
    expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));
  }

  // An older iPhone has no system scanner.
  ExpoCamera.launchScanner.mockRejectedValueOnce(coded('ERR_CAMERA_SCANNER_UNAVAILABLE'));
  await tap('Unlock');
  await waitFor(() => screen.UNSAFE_getByType(CameraView));
});

test('a screen reader hears why Submit is refused, each time', async () => {
  await phoneAfterSetup();
  launch(device);
  await tap('New', 'tab');
  await expectScreen('New entry');
  for (let time = 0; time < 2; time++) {
    spoken();
    await tap('Submit');
    await waitFor(() => expect(spoken()).toContainEqual(expect.stringMatching(/signer/)));
  }
});

test('the screen stays on while the journal is restored, and no longer', async () => {
  const notary = await phoneAfterSetup(async (first) => {
    await first.record();
    await first.sync();
    return first;
  });
  device.discard();
  const second = await signInNotary(transportTo(server.url), notary, { cryptography });
  await second.account.close();
  device = second.device;

  let answer;
  const slowLink = new Promise((resolve) => (answer = resolve));
  launch({ ...device, transport: (request) => slowLink.then(() => device.transport(request)) });
  await waitFor(() => expect(isKeptAwake()).toBe(true));
  answer();
  await waitFor(() => expect(isKeptAwake()).toBe(false));
});

test('the lock does not wait for the Journal’s first page, and a page that fails holds nothing up', async () => {
  await phoneAfterSetup((notary) => notary.record());
  let fail;
  const slowDisk = new Promise((_, reject) => (fail = reject));
  async function open(key) {
    const { query, close } = await device.sqlite.open(key);
    return {
      close,
      query: (sql, values) => (/^select ref, seq, summary/.test(sql) ? slowDisk : query(sql, values)),
    };
  }
  authenticateAsync.mockClear();
  launch({ ...device, sqlite: { ...device.sqlite, open } });
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
  expect(await screen.findByLabelText('Opening Sealbook')).toBeOnTheScreen();

  fail(new Error('disk I/O error'));
  await expectScreen('The entries didn’t load');
  await tap('New', 'tab');
  await expectScreen('New entry');
});

test('every other screen opens', async () => {
  const { record } = await phoneAfterSetup(async (notary) => {
    await notary.journal.saveSetting('packages', STARTERS);
    return notary.record({ signers: [{ firstName: 'Ada', lastName: 'Specimen' }], thumbprints: true });
  });
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  launch(device);
  await expectScreen('Sealbook is locked');
  await tap('Unlock');
  expect(await screen.findByText(/Ada.*Specimen/)).toBeOnTheScreen();

  const headings = {
    '/drafts': 'No drafts',
    '/business': 'Fees by month',
    '/settings': 'Settings',
    [`/entry/${record.id}`]: 'Entry 1',
    '/paywall': /free trial/,
    '/settings/archive': 'Export archive',
    '/settings/check': 'Check journal',
    '/settings/delete-account': 'Delete account',
    '/settings/devices': 'Signed-in devices',
    '/settings/email': 'Email address',
    '/settings/privacy': 'Privacy',
    '/settings/report-lost': 'Report lost',
    '/settings/packages': 'Packages',
    [`/settings/packages/${STARTERS[0].id}`]: /package|Refinance/,
    '/settings/password': 'Change password',
    '/settings/profile': 'Profile and commission',
    '/settings/commissions/add': 'Add a state',
    [`/settings/commissions/${commissionIdOf(record)}`]: 'California',
    [`/settings/commissions/${commissionIdOf(record)}/renew`]: 'Renew commission',
    [`/settings/commissions/${commissionIdOf(record)}/close`]: 'Close commission',
    '/settings/reader': 'Thumbprint reader',
    '/settings/recovery-key': 'Recovery key',
    '/settings/state': /California/,
    '/settings/template': 'Template',
    '/nowhere': 'There’s nothing here',
  };
  for (const [path, heading] of Object.entries(headings)) {
    act(() => router.replace(path));
    await expectScreen(heading);
  }
});

test('a build that cannot encrypt opens no journal', async () => {
  await phoneAfterSetup();
  launch({ ...device, sqlite: { ...device.sqlite, open: () => Promise.reject(new NotEncryptedError()) } });
  await expectScreen('Encryption isn’t working');
});
