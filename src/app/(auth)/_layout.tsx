import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useSessionStore } from '@/stores/session';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
