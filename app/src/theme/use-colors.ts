import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

/** `<ColorSchemeOverride value="dark">` keeps a subtree dark, as the viewer and terminal are. */
export const ColorSchemeOverride = createContext<'light' | 'dark' | null>(null);

function subscribeToScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDark(): boolean {
  // react-native-web's useColorScheme misses a change that arrives during a render.
  const systemScheme = useSyncExternalStore(subscribeToScheme, Appearance.getColorScheme);
  return (useContext(ColorSchemeOverride) ?? systemScheme) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
