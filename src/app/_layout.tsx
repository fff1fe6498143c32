import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { SessionEffects } from '@/components/app/SessionEffects';
import { fontAssets } from '@/constants/fonts';
import { useSessionStore, useUser } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoaded = useSessionStore((state) => state.isLoaded);
  const user = useUser();
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      {user && <SessionEffects key={user.id} userId={user.id} />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={Boolean(user?.profile)}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={user !== undefined && !user.profile}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={user === undefined}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
