import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { authenticateAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { NotEncryptedError } from '@/core/ports/sqlite';
import { STARTERS } from '@/core/rules/packages';

import { expectScreen, fill, launch, tap, transportTo } from './native-app';
import { quickCryptography as cryptography } from '../../../../dev/node/cryptography';
import { nodeDevice } from '../../../../dev/node/devices';
import { SAMPLE_PASSWORD, signUpNotary } from '../../../../dev/node/notary';
import { SIMULATED_READER } from '../../../../dev/reader/simulator';
import { SAMPLE_LICENSES } from '../../../../dev/samples/licenses';
import { startMemoryServer } from '../../../../dev/server/memory/start';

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
  fireEvent(screen.UNSAFE_getByProps({ isVisible: true, mode: 'date' }), 'confirm', new Date(2040, 5, 30));
  expect(screen.getByDisplayValue('Jun 30, 2040')).toBeOnTheScreen();
  await tap('Continue');
  await expectScreen(/California/);
  await tap('Continue');

  await expectScreen('Save your recovery key');
  const spokenKey = (await screen.findByTestId('recovery-key')).props['aria-label'];
  await tap('I’ve saved it');
  await fill('Recovery key', spokenKey.replace(/\W/g, ''));
  await tap('Confirm key');
  await expectScreen('No entries yet');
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
  const scanned = Platform.select({ ios: { data: payload }, android: { data: 'DL', raw: payload } });
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(CameraView)), 'barcodeScanned', scanned);
  await expectScreen('Confirm the details');
  await tap('Use these details');

  await tap('Add documents');
  await fill('Document titles', 'Grant Deed');
  await expectScreen('Add documents');
  await tap('Add 1 document');
  act(
    () => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 900, height: 300 } }),
  );
  await fill('Notarial fee', '15');
  expect(screen.queryByText('Submit')).toBeNull();
  await tap('Done typing');
  act(() => void DeviceEventEmitter.emit('keyboardDidHide', {}));

  await tap('Hand to signer');
  const layout = { x: 0, y: 0, width: 358, height: 220 };
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', { nativeEvent: { layout } });
  // Android's back button must not take a signer to the editor.
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
  await expectScreen(/Specimen/i);
  const stroke = Array.from({ length: 12 }, (_, step) => ({ x: 30 + 25 * step, y: step % 2 ? 40 : 160 }));
  act(() => fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, stroke));
  await tap(/thumbprint/);
  await expectScreen('Thumbprint');
  for (const button of ['I agree', 'Use the reader', SIMULATED_READER.name, 'Done', 'Submit'])
    await tap(button);
  await expectScreen('Entry 1');
  expect(screen.getByText(/38\.5766/)).toBeOnTheScreen();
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
    '/settings/devices': 'Signed-in devices',
    '/settings/packages': 'Packages',
    [`/settings/packages/${STARTERS[0].id}`]: /package|Refinance/,
    '/settings/password': 'Change password',
    '/settings/profile': 'Profile and commission',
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
