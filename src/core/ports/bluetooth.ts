export type BluetoothFault =
  'off' | 'denied' | 'unsupported' | 'location_off' | 'location_denied' | 'dropped' | 'failed';

export class BluetoothError extends Error {
  constructor(readonly fault: BluetoothFault) {
    super(`Bluetooth: ${fault}`);
  }
}

export interface Peripheral {
  id: string;
  name: string | null;
  /** The UUIDs it advertises, in full and in lower case. */
  services: string[];
}

export interface Characteristic {
  service: string;
  id: string;
}

export interface BluetoothConnection {
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  onNotification(characteristic: Characteristic, listener: (bytes: Uint8Array) => void): void;
  onDisconnect(listener: () => void): void;
  /** Stops the listeners first, so they hear only of a link that dropped. Never rejects. */
  disconnect(): Promise<void>;
}

/** Moves bytes and knows no reader's protocol. Every failure is a `BluetoothError`. */
export interface BluetoothLink {
  /** Asks for permission, and resolves once the radio is on. */
  prepare(purpose: 'scan' | 'connect'): Promise<void>;
  /** Returns a function that stops it. */
  scan(onFound: (peripheral: Peripheral) => void, onError: (error: BluetoothError) => void): () => void;
  connect(peripheralId: string, mtu: number): Promise<BluetoothConnection>;
}
