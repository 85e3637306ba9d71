import type { TerminalSize } from '@tuckloft/core/contract/node/remote-routes';
import type { Modifiers, TerminalKey } from './terminal-keys';

/** From the app to the terminal page, as JSON. */
export type TerminalCommand =
  | { type: 'write'; text: string }
  | { type: 'paste'; text: string }
  | { type: 'pressKey'; key: TerminalKey }
  | { type: 'setModifiers'; modifiers: Modifiers }
  /** Leaves the modes that an earlier shell set, keeps its text, and takes the focus. */
  | { type: 'prepareShell' }
  | { type: 'readText' };

/** From the terminal page to the app, as JSON. */
export type TerminalEvent =
  /** The first one also means that the page accepts commands. */
  | { type: 'resize'; size: TerminalSize }
  | { type: 'input'; text: string }
  /** The text of the oldest `write` has been processed. */
  | { type: 'written' }
  | { type: 'modifiersReleased' }
  | { type: 'text'; selectedText: string; visibleText: string };

/** `scriptElement` loads the page's bundle, which builds everything else. */
export function createTerminalHtml(scriptElement: string): string {
  const viewport = 'width=device-width, initial-scale=1, maximum-scale=1';
  const head = `<meta charset="utf-8"><meta name="viewport" content="${viewport}"><title>Terminal</title>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body style="background:#000">${scriptElement}</body></html>`;
}
