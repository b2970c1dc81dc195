import { addNetworkStateListener } from 'expo-network';

/** @type {import('./createPhoneAdapters').Adapters['network']} */
export const network = {
  subscribe(listener) {
    // Not `isInternetReachable`: a self-hosted server may be on a network without internet access.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  },
};
