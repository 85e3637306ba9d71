import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontAssets } from './theme/font-assets';
import { SystemColorScheme } from './theme/SystemColorScheme';
import { useColors } from './theme/use-colors';

/** The fonts and native providers that the kit needs. Every entry point renders inside it. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <SystemColorScheme>
      <NativeProviders>{children}</NativeProviders>
    </SystemColorScheme>
  );
}

function NativeProviders({ children }: PropsWithChildren) {
  const colors = useColors();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>{areFontsLoaded || fontError ? children : null}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
