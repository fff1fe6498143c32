import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Dialog } from '@/components/ui/Dialog';
import { Toast } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { createQueryClient } from '@/queries/queryClient';
import { useUserId } from '@/stores/session';

import { AppColumn } from './AppColumn';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function AppProviders({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const queryClient = useMemo(() => createQueryClient(userId), [userId]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <AppColumn>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <Toast />
              <Dialog />
            </AppColumn>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
