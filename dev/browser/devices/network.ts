import type { NetworkState, Transport } from '@/core/ports/network';
import { fetchTransport } from '@/platform/transport';

import { launch } from '../launch';
import { switches } from '../switches';

const reachServer = fetchTransport(launch.apiUrl);

export const transport: Transport = (request) =>
  switches.getState().airplane ? Promise.reject(new Error('Airplane mode is on.')) : reachServer(request);

export const network: NetworkState = {
  watch(listener) {
    queueMicrotask(() => listener(!switches.getState().airplane));
    return switches.subscribe(({ airplane }, before) => {
      if (airplane !== before.airplane) listener(!airplane);
    });
  },
};
