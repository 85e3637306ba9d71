// The terminal page. It runs in a web view on phones and in a frame in browsers.
import fontUrl from '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
import { FitAddon } from '@xterm/addon-fit';
import { Terminal } from '@xterm/xterm';
import xtermCss from '@xterm/xterm/css/xterm.css';
import {
  encodeCharacter,
  encodeKey,
  NO_MODIFIERS,
  type Modifiers,
} from '../src/features/remote-apps/terminal/terminal-keys';
import type {
  TerminalCommand,
  TerminalEvent,
} from '../src/features/remote-apps/terminal/terminal-protocol';
import pageCss from './page.css';
import { terminalTheme } from './terminal-theme';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const FONT_FAMILY = 'JetBrains Mono';
const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
/** A soft reset, then the end of mouse reporting. */
const RESET_MODES = '\x1b[!p\x1b[?1000l';

const terminal = new Terminal({
  fontFamily: `"${FONT_FAMILY}", monospace`,
  fontSize: 14,
  scrollback: 5000,
  minimumContrastRatio: 4.5,
  theme: terminalTheme,
});
let modifiers = NO_MODIFIERS;

function sendEvent(event: TerminalEvent) {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(event));
}

function sendSize() {
  sendEvent({ type: 'resize', size: { columnCount: terminal.cols, rowCount: terminal.rows } });
}

function releaseModifiers(): Modifiers {
  const latchedModifiers = modifiers;
  modifiers = NO_MODIFIERS;
  if (latchedModifiers !== NO_MODIFIERS) sendEvent({ type: 'modifiersReleased' });
  return latchedModifiers;
}

function sendText() {
  const selectedText = terminal.getSelection();
  const { viewportY } = terminal.buffer.active;
  terminal.selectLines(viewportY, viewportY + terminal.rows - 1);
  sendEvent({ type: 'text', selectedText, visibleText: terminal.getSelection().trimEnd() });
  terminal.clearSelection();
}

function prepareShell() {
  const { active, normal } = terminal.buffer;
  if (active.type === 'alternate') terminal.write(LEAVE_ALTERNATE_SCREEN);
  if (normal.cursorX + normal.cursorY > 0) terminal.writeln(RESET_MODES);
}

function runCommand(command: TerminalCommand) {
  switch (command.type) {
    case 'write':
      return terminal.write(command.text, () => sendEvent({ type: 'written' }));
    case 'readText':
      return sendText();
    case 'paste':
      terminal.paste(command.text);
      break;
    case 'pressKey':
      terminal.input(
        encodeKey(command.key, releaseModifiers(), terminal.modes.applicationCursorKeysMode),
      );
      break;
    case 'setModifiers':
      modifiers = command.modifiers;
      break;
    case 'prepareShell':
      prepareShell();
      break;
  }
  terminal.focus();
}

/** xterm 6.0 scrolls with a wheel only. */
function enableTouchScrolling(container: HTMLElement) {
  let lastY = 0;
  container.addEventListener('pointerdown', (event) => (lastY = event.clientY));
  container.addEventListener('pointermove', (event) => {
    if (event.pointerType !== 'touch') return;
    const rowHeight = container.clientHeight / terminal.rows;
    const rowCount = Math.trunc((lastY - event.clientY) / rowHeight);
    lastY -= rowCount * rowHeight;
    terminal.scrollLines(rowCount);
  });
}

/** The font is passed as bytes, because the browser build's policy forbids `data:` fonts. */
async function loadFont() {
  const binaryText = atob(fontUrl.slice(fontUrl.indexOf(',') + 1));
  const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  document.fonts.add(await new FontFace(FONT_FAMILY, bytes).load());
}

async function startTerminal() {
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = xtermCss + pageCss;
  // xterm measures its cells once, so the font must be there first.
  await loadFont();

  const container = document.body.appendChild(document.createElement('main'));
  const fitAddon = new FitAddon();
  terminal.loadAddon(fitAddon);
  terminal.open(container);
  fitAddon.fit();
  enableTouchScrolling(container);

  // Longer input is a paste, an escape sequence or the terminal's reply to a query.
  terminal.onData((text) =>
    sendEvent({
      type: 'input',
      text: text.length === 1 ? encodeCharacter(text, releaseModifiers()) : text,
    }),
  );
  terminal.onResize(sendSize);
  new ResizeObserver(() => fitAddon.fit()).observe(container);
  window.addEventListener('message', ({ data, source }: MessageEvent<string>) => {
    // In a web view the page is its own parent, and injected scripts post to it.
    if (source === window.parent) runCommand(JSON.parse(data) as TerminalCommand);
  });
  sendSize();
}

void startTerminal();
