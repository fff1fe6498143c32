import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Dialog } from '@/components/ui/Dialog';
import { Toast } from '@/components/ui/Toast';
import { colors, sizes } from '@/constants/theme';
import { createQueryClient } from '@/queries/queryClient';
import { useUserId } from '@/stores/session';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function AppProviders({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const queryClient = useMemo(() => createQueryClient(userId), [userId]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <View role="main" style={styles.column}>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <Toast />
              <Dialog />
            </View>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
