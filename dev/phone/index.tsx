import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { PhoneApp } from '@/features/shell/PhoneApp';
import { useHiddenFromAppSwitcher } from '@/platform/phone/app-switcher';
import { startDevices } from '@/platform/phone/devices';

import { createFakeBilling } from '../billing.fake';
import { SUPPORT_CONTACTS } from '../support-contacts';

// The API runs on the computer that served this bundle.
const computer = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const devices = startDevices({
  apiUrl: `http://${computer}:${process.env.EXPO_PUBLIC_API_PORT}`,
  viewerUrl: String(process.env.EXPO_PUBLIC_VIEWER_URL),
  support: SUPPORT_CONTACTS,
});
const services = { ...devices, billing: createFakeBilling(devices.clock) };
const routes = require.context('../../app', true, /\.tsx$/);

registerRootComponent(function SealbookInDevelopment() {
  useHiddenFromAppSwitcher();
  return <PhoneApp services={services} routes={routes} />;
});
