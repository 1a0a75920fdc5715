import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { PhoneApp } from '@/features/shell/PhoneApp';
import { useHiddenFromAppSwitcher } from '@/platform/phone/app-switcher';
import { startDevices } from '@/platform/phone/devices';

import { createFakeBilling } from '../billing.fake';
import { DEV_LICENSE_KEYS } from '../license-keys';
import { sharedStoreAccount } from '../store-account';
import { SUPPORT_CONTACTS } from '../support-contacts';

// The API runs on the computer that served this bundle.
const computer = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const apiUrl = `http://${computer}:${process.env.EXPO_PUBLIC_API_PORT}`;

const devices = startDevices({
  apiUrl,
  viewerUrl: String(process.env.EXPO_PUBLIC_VIEWER_URL),
  support: SUPPORT_CONTACTS,
});
const billing = createFakeBilling(devices.clock, sharedStoreAccount(apiUrl, devices.secrets));
const services = { ...devices, billing, licenseKeys: DEV_LICENSE_KEYS };
const routes = require.context('../../app', true, /\.tsx$/);

registerRootComponent(function SealbookInDevelopment() {
  useHiddenFromAppSwitcher();
  return <PhoneApp services={services} routes={routes} />;
});
