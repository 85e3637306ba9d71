/** Replaces control characters, so that a name from another device cannot drive the terminal. */
export function toTerminalText(text: string): string {
  return text.replace(/\p{Cc}/gu, '?');
}
