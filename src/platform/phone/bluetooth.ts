import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  State,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';

import { fromBase64, toBase64 } from '@/core/bytes';
import {
  BluetoothError,
  type BluetoothConnection,
  type BluetoothFault,
  type BluetoothLink,
} from '@/core/ports/bluetooth';

const CONNECT_TIMEOUT_MS = 10_000;

const FAULT_OF_CODE: Partial<Record<BleErrorCode, BluetoothFault>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.DeviceDisconnected]: 'dropped',
  [BleErrorCode.DeviceNotConnected]: 'dropped',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

/** The other states pass: iOS stays in Unknown while it asks for permission. */
const FAULT_OF_STATE: Partial<Record<State, BluetoothFault>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
};

const translated = (error: unknown) =>
  new BluetoothError((error instanceof BleError && FAULT_OF_CODE[error.errorCode]) || 'failed');

function rethrow(error: unknown): never {
  throw translated(error);
}

/** Android reports a device that it never reached as disconnected. */
function rethrowUnreached(error: unknown): never {
  const { fault } = translated(error);
  throw new BluetoothError(fault === 'dropped' ? 'failed' : fault);
}

const ignore = () => undefined;

// Made on first use: it raises iOS's permission prompt, and must not be able to break start-up.
let sharedManager: BleManager | undefined;
const manager = () => (sharedManager ??= new BleManager());

async function obtain(permissions: Permission[], otherwise: BluetoothFault): Promise<void> {
  const answers = Object.values(await PermissionsAndroid.requestMultiple(permissions));
  if (answers.some((answer) => answer !== PermissionsAndroid.RESULTS.GRANTED))
    throw new BluetoothError(otherwise);
}

async function askAndroid(apiLevel: number, scanning: boolean): Promise<void> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  if (apiLevel >= 31) await obtain([BLUETOOTH_SCAN, BLUETOOTH_CONNECT], 'denied');
  // A scan finds nothing without fine location, which Android 12 grants only when asked along with coarse.
  if (scanning) await obtain([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION], 'location_denied');
}

function connectionTo(device: Device): BluetoothConnection {
  const subscriptions: Subscription[] = [];
  return {
    async write({ service, id }, bytes) {
      await device.writeCharacteristicWithResponseForService(service, id, toBase64(bytes)).catch(rethrow);
    },
    async read({ service, id }) {
      const { value } = await device.readCharacteristicForService(service, id).catch(rethrow);
      return fromBase64(value ?? '');
    },
    onNotification({ service, id }, listener) {
      subscriptions.push(
        device.monitorCharacteristicForService(service, id, (_, characteristic) => {
          if (characteristic?.value) listener(fromBase64(characteristic.value));
        }),
      );
    },
    onDisconnect(listener) {
      subscriptions.push(device.onDisconnected(listener));
    },
    async disconnect() {
      subscriptions.forEach((subscription) => subscription.remove());
      await device.cancelConnection().catch(ignore);
    },
  };
}

export const bluetooth: BluetoothLink = {
  async prepare(purpose) {
    if (Platform.OS === 'android') await askAndroid(Platform.Version, purpose === 'scan');
    await new Promise<void>((resolve, reject) => {
      const watching = manager().onStateChange((state) => {
        const fault = FAULT_OF_STATE[state];
        if (!fault && state !== State.PoweredOn) return;
        watching.remove();
        if (fault) reject(new BluetoothError(fault));
        else resolve();
      }, true);
    });
  },

  scan(onFound, onError) {
    manager()
      .startDeviceScan(null, null, (error, device) => {
        if (!device) return onError(translated(error));
        const services = (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
        onFound({ id: device.id, name: device.localName ?? device.name, services });
      })
      .catch((error) => onError(translated(error)));
    return () => void manager().stopDeviceScan().catch(ignore);
  },

  async connect(peripheralId, mtu) {
    const options = { requestMTU: mtu, timeout: CONNECT_TIMEOUT_MS };
    const device = await manager().connectToDevice(peripheralId, options).catch(rethrowUnreached);
    const connection = connectionTo(device);
    try {
      await device.discoverAllServicesAndCharacteristics();
    } catch (error) {
      await connection.disconnect();
      rethrow(error);
    }
    // An image takes hundreds of reads, each a round trip.
    await device.requestConnectionPriority(ConnectionPriority.High).catch(ignore);
    return connection;
  },
};
