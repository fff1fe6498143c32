import { onlineManager } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { spacing } from '@/constants/theme';
import { removeStoredReplies } from '@/queries/queryClient';
import { useUserId } from '@/stores/session';

import { AppColumn } from './AppColumn';

/** Replaces a screen that threw while rendering. It uses no provider, since one may be the cause. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const userId = useUserId();

  async function restartApp(): Promise<void> {
    // A stored copy of the reply that caused the crash would cause it again. Offline, it could not be replaced.
    if (userId && onlineManager.isOnline()) await removeStoredReplies(userId);
    await retry();
  }

  async function restartFromToday(): Promise<void> {
    router.replace('/');
    await restartApp();
  }

  return (
    <AppColumn>
      <ScreenFrame>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <EmptyState
            icon="construct"
            tone="gold"
            title="Something went wrong"
            message="This screen stopped working. Your saved progress is safe."
          >
            <Button label="Try again" onPress={restartApp} />
            <Button label="Back to the start" variant="secondary" onPress={restartFromToday} />
          </EmptyState>
        </ScrollView>
      </ScreenFrame>
    </AppColumn>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.gutter } });
