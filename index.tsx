import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { PhoneApp } from '@/features/shell/PhoneApp';
import { useHiddenFromAppSwitcher } from '@/platform/phone/app-switcher';
import { noStore } from '@/platform/phone/billing';
import { startDevices } from '@/platform/phone/devices';

const services = { ...startDevices(Constants.expoConfig?.extra?.build), billing: noStore };
const routes = require.context('./app', true, /\.tsx$/);

registerRootComponent(function Sealbook() {
  useHiddenFromAppSwitcher();
  return <PhoneApp services={services} routes={routes} />;
});
