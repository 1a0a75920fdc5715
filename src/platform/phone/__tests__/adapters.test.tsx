import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { authenticateAsync } from 'expo-local-authentication';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { recognizeText } from 'expo-mlkit-ocr';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { locator } from '../locator';
import { network } from '../network';
import { photoCamera } from '../photo-camera';
import { TextCamera } from '../TextCamera';
import { unlocker } from '../unlocker';

// Each answer below is one that the library's native source gives.

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

describe('unlocking', () => {
  test.each([
    ['not_enrolled', 'no_passcode'],
    ['passcode_not_set', 'no_passcode'],
    ['user_cancel', 'refused'],
    ['lockout', 'refused'],
    ['not_available', 'refused'],
  ])('%s is %s', async (error, outcome) => {
    authenticateAsync.mockResolvedValueOnce({ success: false, error });
    expect(await unlocker.unlock('Unlock')).toBe(outcome);
  });

  test('a fault never unlocks', async () => {
    authenticateAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));
    expect(await unlocker.unlock('Unlock')).toBe('refused');
  });
});

test('a permission that was granted is not requested again', async () => {
  expect(await locator.locate()).toMatchObject({ lat: 38.57661, lng: -121.49342 });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied or failed location is no fix, and no error', async () => {
  getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await locator.locate()).toBeNull();
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Current location is unavailable'));
  expect(await locator.locate()).toBeNull();
});

test('an unknown network is tried, and a slow first answer does not undo a later change', async () => {
  const heard = [];
  getNetworkStateAsync.mockResolvedValueOnce({ type: 'WIFI', isConnected: true });
  network.watch((online) => heard.push(online));
  const [change] = addNetworkStateListener.mock.lastCall;
  change({ type: 'UNKNOWN', isConnected: false });
  change({ type: 'NONE', isConnected: false });
  await new Promise(setImmediate);
  expect(heard).toEqual([true, false]);
});

describe('a photo', () => {
  const [taken, scaled] = ['ImagePicker', 'ImageManipulator'].map(
    (name) => new File(Paths.cache, name, 'a.jpg'),
  );
  const resize = jest.fn().mockReturnThis();
  const saveAsync = jest.fn(async () => scaled);

  beforeEach(() => {
    for (const file of [taken, scaled]) file.create({ intermediates: true });
    scaled.write(Uint8Array.of(1, 2, 3));
    launchCameraAsync.mockResolvedValue({ assets: [taken] });
    const renderAsync = async () => ({ width: 3024, height: 4032, saveAsync });
    ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync });
  });

  test('is scaled down, and leaves no file', async () => {
    expect(await photoCamera.take(1280)).toEqual({ status: 'taken', jpeg: Uint8Array.of(1, 2, 3) });
    expect(resize).toHaveBeenCalledWith({ width: 960 });
    expect([taken.exists, scaled.exists]).toEqual([false, false]);
  });

  test('that cannot be saved leaves no file either', async () => {
    saveAsync.mockRejectedValueOnce(new Error('No space'));
    await expect(photoCamera.take(1280)).rejects.toThrow('No space');
    expect(taken.exists).toBe(false);
  });
});

test('a passport’s picture is deleted, whether or not it could be read', async () => {
  const picture = new File(Paths.cache, 'Camera', 'a.jpg');
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
    picture.create({ intermediates: true });
    return picture;
  });
  const onReady = jest.fn();
  render(<TextCamera onReady={onReady} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  const [readText] = onReady.mock.lastCall;

  recognizeText.mockImplementationOnce(async (uri) => ({
    blocks: [{ lines: [{ text: 'PASSPORT' }, { text: `exists: ${new File(uri).exists}` }] }],
  }));
  expect(await readText()).toEqual(['PASSPORT', 'exists: true']);
  expect(picture.exists).toBe(false);

  recognizeText.mockRejectedValueOnce(new Error('Text recognition failed'));
  await expect(readText()).rejects.toThrow('recognition failed');
  expect(picture.exists).toBe(false);
});
