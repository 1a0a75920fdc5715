import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { checkReader, findReaders } from '../../core/capture/reader/pairing';
import { READER_SERVICE } from '../../core/capture/reader/protocol';
import { systemClock as clock } from '../clock';

// ble-plx's own JavaScript runs here, over a stand-in for its native module.
const native = (NativeModules.BlePlx = {});
const { bluetooth } = jest.requireActual('./bluetooth');

const DEVICE = { id: 'reader-1' };
const VERSION_REPLY = Buffer.from('000502003100000000000038', 'hex').toString('base64');
const READY_NOTICE = Buffer.from('4e0502003100000000000038', 'hex').toString('base64');
const failing = (errorCode) => () => Promise.reject(new Error(JSON.stringify({ errorCode })));
const check = () => checkReader({ bluetooth, clock }, DEVICE.id);

function allowAllBut(denied) {
  PermissionsAndroid.requestMultiple = async (asked) =>
    Object.fromEntries(asked.map((name) => [name, name?.endsWith(denied) ? 'denied' : 'granted']));
}

beforeEach(() => {
  let monitor;
  allowAllBut('nothing');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  Object.assign(native, {
    ScanEvent: 'scan',
    ReadEvent: 'read',
    StateChangeEvent: 'state',
    DisconnectionEvent: 'disconnection',
    addListener() {},
    removeListeners() {},
    createClient() {},
    cancelTransaction() {},
    state: async () => 'PoweredOn',
    isDeviceConnected: async () => false,
    connectToDevice: jest.fn(async () => DEVICE),
    cancelDeviceConnection: jest.fn(async () => DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: async () => DEVICE,
    servicesForDevice: async () => [],
    requestConnectionPriorityForDevice: async () => DEVICE,
    monitorCharacteristicForDevice: (...request) => new Promise(() => (monitor = request[3])),
    readCharacteristicForDevice: async () => ({ value: VERSION_REPLY }),
    writeCharacteristicForDevice: jest.fn(async () => {
      DeviceEventEmitter.emit('read', [null, { value: READY_NOTICE }, monitor]);
      return {};
    }),
  });
});

test('a command is written with response, its reply is read, and the link is closed', async () => {
  await check();
  expect(native.connectToDevice).toHaveBeenCalledWith(DEVICE.id, { requestMTU: 301, timeout: 10_000 });
  expect(native.writeCharacteristicForDevice.mock.calls[0].slice(3, 5)).toEqual(['AAUAAAAAAAAAAAAF', true]);
  expect(native.cancelDeviceConnection).toHaveBeenCalledTimes(1);
});

test.each([
  ['off', { state: async () => 'PoweredOff' }],
  ['denied', { state: async () => 'Unauthorized' }],
  ['failed', { connectToDevice: failing(3) }],
  ['failed', { connectToDevice: failing(201) }],
  ['off', { connectToDevice: failing(102) }],
  ['dropped', { readCharacteristicForDevice: failing(201) }],
])('the fault is %s after %p', async (fault, changes) => {
  Object.assign(native, changes);
  await expect(check()).rejects.toMatchObject({ fault });
});

test('a search waits for the radio, and stops when told to', async () => {
  const advertised = { ...DEVICE, name: null, serviceUUIDs: [READER_SERVICE.toUpperCase()] };
  Object.assign(native, {
    async state() {
      setTimeout(() => DeviceEventEmitter.emit('state', 'PoweredOn'));
      return 'Unknown';
    },
    startDeviceScan: async () => DeviceEventEmitter.emit('scan', [null, advertised]),
    stopDeviceScan: jest.fn(async () => undefined),
  });
  const search = new AbortController();
  const onFound = jest.fn(() => search.abort());
  await findReaders(bluetooth, search.signal, onFound);
  expect(onFound).toHaveBeenCalledWith({ ...DEVICE, name: 'Thumbprint reader' });
  expect(native.stopDeviceScan).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('location is needed to find a reader, but not to use a paired one', async () => {
    allowAllBut('FINE_LOCATION');
    await expect(bluetooth.prepare('scan')).rejects.toMatchObject({ fault: 'location_denied' });
    await check();
    allowAllBut('BLUETOOTH_CONNECT');
    await expect(check()).rejects.toMatchObject({ fault: 'denied' });
  });
}
