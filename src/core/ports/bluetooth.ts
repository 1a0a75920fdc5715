export type BluetoothFault = 'off' | 'denied' | 'unsupported' | 'location_off' | 'dropped' | 'failed';

export class BluetoothError extends Error {
  constructor(readonly fault: BluetoothFault) {
    super(`Bluetooth: ${fault}`);
  }
}

export interface Peripheral {
  id: string;
  name: string | null;
  services: string[];
}

export interface Characteristic {
  service: string;
  id: string;
}

export interface BluetoothConnection {
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Each of these two returns a function that stops it. */
  onNotification(characteristic: Characteristic, listener: (bytes: Uint8Array) => void): () => void;
  onDisconnect(listener: () => void): () => void;
  disconnect(): Promise<void>;
}

/** Moves bytes and knows no reader's protocol. Every failure is a `BluetoothError`. */
export interface BluetoothLink {
  /** Asks for permission, and resolves once the radio is on. */
  prepare(): Promise<void>;
  scan(onFound: (peripheral: Peripheral) => void, onError: (error: BluetoothError) => void): () => void;
  connect(peripheralId: string, mtu: number): Promise<BluetoothConnection>;
}
