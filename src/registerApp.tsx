import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { apiClient } from '@/api/client';
import { ServicesContext, type Services } from '@/hooks/useServices';
import { monitorConnectivity } from '@/utils/connectivity';

/** Starts the app with the services that its entry point chose. */
export function registerApp({ apiUrl, ...services }: Services & { apiUrl: string }): void {
  apiClient.defaults.baseURL = apiUrl;
  monitorConnectivity(`${apiUrl}/health`);
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  });
}
