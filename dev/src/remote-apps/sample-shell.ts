import { readdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { ServerChannel } from 'ssh2';

const CLEAR_SCREEN = '\x1b[2J\x1b[H';
const applyColor = (code: number, text: string) => `\x1b[${code}m${text}\x1b[0m`;

/** A line editor with a few built-in commands. It starts no program, since its password is public. */
export function runSampleShell(
  channel: ServerChannel,
  rootDirectory: string,
  getSize: () => { rows: number; cols: number },
): void {
  const commands = new Map<string, (text: string) => string>([
    ['help', (): string => `Commands: ${[...commands.keys(), 'exit'].join(' ')}`],
    ['ls', () => listDirectory(rootDirectory)],
    ['echo', (text) => text],
    ['date', () => new Date().toUTCString()],
    ['size', () => `${getSize().cols} columns, ${getSize().rows} rows`],
    ['colors', () => [41, 42, 43, 44, 45, 46].map((code) => applyColor(code, '    ')).join('')],
    ['clear', () => CLEAR_SCREEN],
  ]);
  const prompt = `${applyColor(32, 'sample')}:${applyColor(34, '~')}$ `;
  const editor = createInterface({ input: channel, output: channel, terminal: true, prompt });

  function runLine(line: string) {
    const [name = '', ...words] = line.trim().split(/\s+/);
    if (name === 'exit') return editor.close();
    const output = commands.get(name)?.(words.join(' ')) ?? `${name}: command not found`;
    if (name) channel.write(`${output}\r\n`);
    editor.prompt();
  }

  function cancelLine() {
    editor.write(null, { ctrl: true, name: 'u' });
    channel.write('^C\r\n');
    editor.prompt();
  }

  function exitShell() {
    channel.exit(0);
    channel.end();
  }

  editor.on('line', runLine).on('SIGINT', cancelLine).on('close', exitShell);
  channel.write('A sample shell. Type help.\r\n');
  editor.prompt();
}

function listDirectory(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .map((entry) => (entry.isDirectory() ? applyColor(34, entry.name) : entry.name))
    .join('\r\n');
}
