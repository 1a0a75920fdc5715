import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { browserClock } from '@/platform/browser/clock';
import { webCryptography } from '@/platform/browser/cryptography';
import { DatePicker } from '@/platform/browser/DatePicker';
import { browserFiles } from '@/platform/browser/files';
import { browserPrinter } from '@/platform/browser/printer';
import { keepAwake } from '@/platform/keep-awake';
import { fetchTransport } from '@/platform/transport';
import { ServicesContext, type Services } from '@/providers/services';

const services: Services = {
  cryptography: webCryptography,
  clock: browserClock,
  // The server hosts the viewer beside the API, unless a build says otherwise.
  transport: fetchTransport(process.env.EXPO_PUBLIC_API_URL ?? window.location.origin),
  printer: browserPrinter,
  files: browserFiles,
  keepAwake,
  DatePicker,
  deviceName: 'Web browser',
  build: { viewerUrl: window.location.origin },
};

const routes = require.context('./app');

registerRootComponent(function Viewer() {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
});
