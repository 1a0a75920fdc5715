import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { PhoneApp } from '@/features/shell/PhoneApp';

import { createFakeBilling } from '../../../../dev/billing.fake';
import { simulatedReader } from '../../../../dev/reader/simulator';
import { EXAMPLE_BUILD_SETTINGS } from '../../../../tools/example-build-settings';
import { systemClock } from '../../clock';
import { readBuildSettings } from '../build-settings';
import { startDevices } from '../devices';

const routes = getMockContext('app');

/** Expo's `fetch` has no native side here. */
export const transportTo =
  (url) =>
  async ({ path, method, headers, body }) => {
    const [reply] = await once(request(url + path, { method, headers }).end(body), 'response');
    return { status: reply.statusCode, body: new Uint8Array(await buffer(reply)) };
  };

/** The app on the phone's own adapters, but for those whose native side must really answer. */
export function launch({ cryptography, sqlite, secrets, transport, network }, others = {}) {
  const services = {
    ...startDevices(readBuildSettings(EXAMPLE_BUILD_SETTINGS)),
    ...{ cryptography, sqlite, secrets, transport, network },
    bluetooth: simulatedReader(),
    billing: createFakeBilling(systemClock),
    ...others,
  };
  render(<PhoneApp services={services} routes={routes} />);
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** What a screen reader was told since this was last asked. */
export const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([message]) => message);

/** A browser draws text that is outside `Text`. A phone does not. */
const strayText = (nodes) =>
  [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return node;
    return /Text/.test(node.type) ? [] : strayText(node.children);
  });

export async function expectScreen(heading) {
  await waitFor(() => expect(screen.queryAllByRole('heading', { name: heading })).not.toHaveLength(0));
  expect(strayText(screen.toJSON())).toEqual([]);
}
