import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

/** `<ColorSchemeOverride value="dark">` keeps a subtree dark, as the viewer and terminal are. */
export const ColorSchemeOverride = createContext<'light' | 'dark' | null>(null);

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  return (useContext(ColorSchemeOverride) ?? systemScheme) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
