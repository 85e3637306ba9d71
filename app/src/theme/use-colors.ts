import { createContext, useContext } from 'react';
import { darkColors, lightColors, type Colors } from './colors';

/** `AppFrame` provides the system's scheme. The viewer and the terminal provide `dark`. */
export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useIsDark(): boolean {
  return useContext(ColorSchemeContext) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
