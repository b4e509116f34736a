import { DARK_PALETTE, LIGHT_PALETTE } from '@laneworth/core/design';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../constants/theme';
import { PaletteContext } from '../../hooks/use-theme';
import { layout } from './layout';
import { ToastHost } from './Toast';

/** Provides the palette, gestures and toasts, and centers the app in a wide window. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={[layout.fill, { backgroundColor: palette.page }]}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <View style={styles.column}>{children}</View>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
