import type { ITheme } from '@xterm/xterm';
import { darkColors } from '../src/theme/colors';

export const terminalTheme: ITheme = {
  background: darkColors.page,
  foreground: '#E8EAED',
  cursor: darkColors.accent,
  selectionBackground: '#4FD1C555',
  red: darkColors.danger,
  green: darkColors.good,
  yellow: darkColors.warning,
  blue: '#6CA8FF',
  magenta: '#D69BFF',
  cyan: darkColors.accent,
  brightBlack: '#8B8F96',
  brightRed: '#FFB0A9',
  brightGreen: '#8BE6A6',
  brightYellow: '#FFD285',
  brightBlue: '#9CC5FF',
  brightMagenta: '#E6C0FF',
  brightCyan: '#8CE8DF',
};
