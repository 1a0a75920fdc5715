import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkState } from '../../core/ports/network';

/** An unknown state counts as online: a request that fails costs little, and one never tried loses a sync. */
export const network: NetworkState = {
  watch(listener) {
    let awaitingFirst = true;
    const report = ({ isConnected }: { isConnected?: boolean }) => {
      awaitingFirst = false;
      listener(isConnected !== false);
    };
    const changes = addNetworkStateListener(report);
    void getNetworkStateAsync()
      .catch(() => ({}))
      .then((state) => awaitingFirst && report(state));
    return () => {
      awaitingFirst = false;
      changes.remove();
    };
  },
};
