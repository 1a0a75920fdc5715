import { webCryptography } from '@/platform/browser/cryptography';
import { DatePicker } from '@/platform/browser/DatePicker';
import { keepAwake } from '@/platform/keep-awake';
import type { PhoneServices } from '@/providers/services';

import { DEV_LICENSE_KEYS } from '../license-keys';
import { simulatedReader } from '../reader/simulator';
import { SUPPORT_CONTACTS } from '../support-contacts';
import { billing } from './devices/billing';
import { filePicker } from './devices/file-picker';
import { handoff } from './devices/handoff';
import { barcodeCamera, TextCamera } from './devices/id-cameras';
import { clock, lifecycle } from './devices/lifecycle';
import { locator } from './devices/locator';
import { network, transport } from './devices/network';
import { files, printer } from './devices/output';
import { photoCamera } from './devices/photo-camera';
import { secrets } from './devices/secrets';
import { sqlite } from './devices/sqlite';
import { unlocker } from './devices/unlocker';
import { launch } from './launch';
import { switches } from './switches';

export const services: PhoneServices = {
  cryptography: webCryptography,
  clock,
  transport,
  printer,
  files,
  keepAwake,
  DatePicker,
  deviceName: 'Phone in a browser',
  sqlite,
  secrets,
  network,
  lifecycle,
  locator,
  unlocker,
  barcodeCamera,
  TextCamera,
  licenseKeys: DEV_LICENSE_KEYS,
  photoCamera,
  filePicker,
  bluetooth: simulatedReader(() => switches.getState().reader),
  billing,
  handoff,
  haptics: { play: () => undefined },
  build: { viewerUrl: launch.viewerUrl, support: SUPPORT_CONTACTS },
};
