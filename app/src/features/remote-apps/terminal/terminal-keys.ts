const ESCAPE = '\x1b';
const CURSOR_KEY_SUFFIXES = { up: 'A', down: 'B', right: 'C', left: 'D', home: 'H', end: 'F' };

export type TerminalKey = 'escape' | 'tab' | keyof typeof CURSOR_KEY_SUFFIXES;

/** Latched by the key strip, and released by the next key. */
export interface Modifiers {
  hasCtrl: boolean;
  hasAlt: boolean;
}

export const NO_MODIFIERS: Modifiers = { hasCtrl: false, hasAlt: false };

export function encodeCharacter(character: string, { hasCtrl, hasAlt }: Modifiers): string {
  const hasControlCode = hasCtrl && /^[ @-_a-z]$/.test(character);
  const text = hasControlCode ? String.fromCharCode(character.charCodeAt(0) & 0x1f) : character;
  return hasAlt ? ESCAPE + text : text;
}

/** Returns xterm's sequence for `key`. Full-screen programs switch to application cursor mode. */
export function encodeKey(
  key: TerminalKey,
  modifiers: Modifiers,
  isApplicationMode: boolean,
): string {
  if (key === 'escape') return encodeCharacter(ESCAPE, modifiers);
  if (key === 'tab') return encodeCharacter('\t', modifiers);
  const suffix = CURSOR_KEY_SUFFIXES[key];
  const modifierCode = 1 + (modifiers.hasAlt ? 2 : 0) + (modifiers.hasCtrl ? 4 : 0);
  if (modifierCode > 1) return `${ESCAPE}[1;${modifierCode}${suffix}`;
  return `${ESCAPE}${isApplicationMode ? 'O' : '['}${suffix}`;
}
