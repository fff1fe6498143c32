import { router, type ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { spacing } from '@/constants/theme';

/** Replaces a screen that threw while rendering. It uses no provider, since one may be the cause. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  async function restartFromToday(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <ScreenFrame>
      <Column isFlexible style={{ padding: spacing.gutter }}>
        <EmptyState
          icon="construct"
          tone="gold"
          title="Something went wrong"
          message="This screen stopped working. Your saved progress is safe."
        >
          <Button label="Try again" onPress={retry} />
          <Button label="Back to the start" variant="secondary" onPress={restartFromToday} />
        </EmptyState>
      </Column>
    </ScreenFrame>
  );
}
