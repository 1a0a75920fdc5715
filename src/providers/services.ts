import { createContext, type ComponentType } from 'react';

import type { LicenseKeys } from '@/core/capture/signed-license';
import type { Billing } from '@/core/ports/billing';
import type { BluetoothLink } from '@/core/ports/bluetooth';
import type { Clock } from '@/core/ports/clock';
import type { Cryptography } from '@/core/ports/cryptography';
import type { FilePicker } from '@/core/ports/file-picker';
import type { Handoff } from '@/core/ports/handoff';
import type { Lifecycle } from '@/core/ports/lifecycle';
import type { Locator } from '@/core/ports/location';
import type { NetworkState, Transport } from '@/core/ports/network';
import type { Files, Printer } from '@/core/ports/output';
import type { PhotoCamera } from '@/core/ports/photos';
import type { Secrets } from '@/core/ports/secrets';
import type { Sqlite } from '@/core/ports/sqlite';
import type { Unlocker } from '@/core/ports/unlock';

import type { BarcodeCamera, DatePickerProps, TextCameraProps } from './device-views';
import { useProvided } from './useProvided';

/** What both the phone and the viewer hand in. */
export interface Services {
  cryptography: Cryptography;
  clock: Clock;
  transport: Transport;
  printer: Printer;
  files: Files;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  DatePicker: ComponentType<DatePickerProps>;
  /** Shown in the list of signed-in devices. A model, never the owner's own name for it. */
  deviceName: string;
  build: Pick<BuildSettings, 'viewerUrl'>;
}

export interface BuildSettings {
  viewerUrl: string;
  support: { phone: string; text: string; email: string };
}

export interface PhoneServices extends Services {
  sqlite: Sqlite;
  secrets: Secrets;
  network: NetworkState;
  lifecycle: Lifecycle;
  locator: Locator;
  unlocker: Unlocker;
  barcodeCamera: BarcodeCamera;
  TextCamera: ComponentType<TextCameraProps>;
  licenseKeys: LicenseKeys;
  photoCamera: PhotoCamera;
  filePicker: FilePicker;
  bluetooth: BluetoothLink;
  billing: Billing;
  handoff: Handoff;
  haptics: { play(feel: 'light' | 'medium' | 'success' | 'error'): void };
  build: BuildSettings;
}

export const ServicesContext = createContext<Services | null>(null);
/** Null in the viewer. */
export const PhoneContext = createContext<PhoneServices | null>(null);

export const useServices = (): Services => useProvided(ServicesContext, 'services');
export const usePhone = (): PhoneServices => useProvided(PhoneContext, 'a phone');
