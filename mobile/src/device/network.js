import NetInfo from '@react-native-community/netinfo';
import { subscribeToForeground } from './subscribeToForeground';

export function createNetwork(apiUrl) {
  // By default NetInfo probes a Google address. Any response from the API proves reachability.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/api/health`,
    reachabilityTest: async () => true,
  });
  // iOS reports no network changes to a suspended app.
  subscribeToForeground(() => NetInfo.refresh());

  return {
    subscribe(onChange) {
      // Both fields are null until the first probe completes, which counts as online.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onChange(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
