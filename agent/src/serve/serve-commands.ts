import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Command } from 'commander';
import { parsePort } from '../cli/port-option';
import type { ServeOptions } from './run-serve';

// Each action loads its code on demand, so that other commands start quickly.

export function registerServeCommand(program: Command): void {
  program
    .command('serve')
    .description('Use this computer as a storage device')
    .requiredOption('--hub <url>', 'address of your Tuckloft server')
    .option('--storage <dir>', 'folder that holds the files', join(homedir(), 'Tuckloft'))
    .option('--name <name>', "name to show in the app (default: this computer's name)")
    .option('--host <address>', 'accept direct connections on this address only')
    .option('--port <port>', 'port for direct connections', parsePort)
    .action(async (options: ServeOptions) => (await import('./run-serve')).runServe(options));
}

export function registerStatusCommand(program: Command): void {
  program
    .command('status')
    .description("Show the health of this computer's storage")
    .option('--json', 'print JSON')
    .action(async (options: { json?: boolean }) =>
      (await import('./run-status')).runStatus(options),
    );
}
