import type { Command } from 'commander';
import { REMOTE_PATH_HELP } from '../cli/client-commands';

export function registerBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('back up the photos and videos in a folder or on a memory card')
    .argument('<dir>', 'local folder, with all its subfolders')
    .argument('<place>', `${REMOTE_PATH_HELP} (default path: Photos)`)
    .action(async (directory: string, remotePath: string) =>
      (await import('./run-backup')).runBackup(directory, remotePath),
    );
}
