import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells TanStack Query when the network or the app's foreground state changes. */
export function monitorConnectivity(healthUrl: string): void {
  // NetInfo would otherwise probe a third-party host.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    // Any reply, a 503 included, shows that the network works.
    reachabilityTest: async () => true,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
