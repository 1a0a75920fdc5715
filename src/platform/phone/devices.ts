import { modelName } from 'expo-device';

import type { PhoneServices } from '../../providers/services';
import { systemClock } from '../clock';
import { keepAwake } from '../keep-awake';
import { fetchTransport } from '../transport';
import { barcodeCamera } from './barcode-camera';
import { bluetooth } from './bluetooth';
import type { PhoneBuild } from './build-settings';
import { cryptography } from './cryptography';
import { DatePicker } from './DatePicker';
import { filePicker } from './file-picker';
import { phoneFiles } from './files';
import { handoff } from './handoff';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { locator } from './locator';
import { network } from './network';
import { deletePhotoFiles, photoCamera } from './photo-camera';
import { phonePrinter } from './printer';
import { secrets } from './secrets';
import { sqlite } from './sqlite';
import { sweepTemporaryFiles } from './temporary-files';
import { TextCamera } from './TextCamera';
import { unlocker } from './unlocker';
import licenseKeys from '../../core/capture/signed-license/dmv-keys.json';

/** The phone's real devices, cleared of any plaintext file that a killed run left behind. */
export function startDevices({ apiUrl, ...build }: PhoneBuild): Omit<PhoneServices, 'billing'> {
  // A file that cannot be deleted must not keep the notary out of their journal.
  void Promise.allSettled([deletePhotoFiles, sweepTemporaryFiles].map(async (sweep) => sweep()));
  return {
    cryptography,
    clock: systemClock,
    transport: fetchTransport(apiUrl),
    printer: phonePrinter,
    files: phoneFiles,
    keepAwake,
    DatePicker,
    deviceName: modelName ?? 'Phone',
    sqlite,
    secrets,
    network,
    lifecycle,
    locator,
    unlocker,
    barcodeCamera,
    TextCamera,
    licenseKeys,
    photoCamera,
    filePicker,
    bluetooth,
    handoff,
    haptics,
    build,
  };
}
