import { router } from 'expo-router';

import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export default function WelcomeScreen() {
  return (
    <Screen
      footer={
        <>
          <Button label="Create free account" onPress={() => router.navigate('/sign-up')} />
          <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
        </>
      }
    >
      <WelcomeHero />
    </Screen>
  );
}
