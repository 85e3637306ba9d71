import { Command } from 'commander';
import { registerBackupCommand } from './backup/backup-command';
import { registerClientCommands } from './cli/client-commands';
import { describeError, hasSystemCode } from './disk/system-errors';
import { toTerminalText } from './cli/terminal-text';
import { AGENT_VERSION } from './cli/version';
import { registerServeCommand, registerStatusCommand } from './serve/serve-commands';

const program = new Command('tuckloft')
  .description('Your private home cloud: serve a folder, and copy files to and from your devices.')
  .version(AGENT_VERSION);
registerServeCommand(program);
registerStatusCommand(program);
registerClientCommands(program);
registerBackupCommand(program);

process.stdout.on('error', (error) => {
  // The reader has gone, as in `tuckloft ls | head`. The work itself goes on.
  if (!hasSystemCode(error, 'EPIPE')) throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const cause of causes) console.error(`tuckloft: ${toTerminalText(describeError(cause))}`);
  process.exitCode = 1;
}
