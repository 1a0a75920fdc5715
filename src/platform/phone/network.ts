import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { NetworkState } from '../../core/ports/network';

/**
 * A network of unknown kind counts as online, though Android reports it as not connected: a request that
 * fails costs little, and one never tried loses a sync.
 */
export const network: NetworkState = {
  watch(listener) {
    let awaitingFirst = true;
    const report = ({ type }: { type?: NetworkStateType }) => {
      awaitingFirst = false;
      listener(type !== NetworkStateType.NONE);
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
