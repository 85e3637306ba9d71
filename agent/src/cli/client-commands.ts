import type { Command } from 'commander';
import type { LoginOptions } from './commands/login';
import type { ListOptions } from './commands/ls';
import { parsePort } from './port-option';

export const REMOTE_PATH_HELP = 'DEVICE:private/path or DEVICE:shared/path';

/** Each action imports its implementation when it runs, so that no command loads another's code. */
export function registerClientCommands(program: Command): void {
  program
    .command('login')
    .description('Sign in with a code that is sent by email and read from standard input')
    .requiredOption('--hub <url>', 'address of the server')
    .requiredOption('--email <address>', 'your email address')
    .option('--invite <code>', 'invitation code')
    .action(async (options: LoginOptions) => (await import('./commands/login')).runLogin(options));

  program
    .command('logout')
    .description('Sign out on this computer')
    .action(async () => (await import('./commands/login')).runLogout());

  program
    .command('ls')
    .description('List a folder, or without a place, your devices')
    .argument('[place]', REMOTE_PATH_HELP)
    .option('-r, --recursive', 'include everything in subfolders')
    .option('--json', 'print JSON')
    .action(async (remotePath: string | undefined, options: ListOptions) =>
      (await import('./commands/ls')).runList(remotePath, options),
    );

  program
    .command('put')
    .description('Copy files and folders into a folder on a device')
    .usage('[options] <local...> <place>')
    .argument('<paths...>', `local files and folders, then ${REMOTE_PATH_HELP}`)
    .option('--replace', 'store a changed file as a new version, instead of keeping both')
    .action(async (paths: string[], options: { replace?: boolean }, command: Command) => {
      const destination = paths.at(-1);
      if (paths.length < 2 || !destination)
        return command.error("error: missing required argument 'place'");
      await (await import('./commands/put')).runPut(paths.slice(0, -1), destination, options);
    });

  program
    .command('get')
    .description('Copy a file or folder from a device into a local folder')
    .argument('<place>', REMOTE_PATH_HELP)
    .argument('<local>', 'local folder, which is created if needed')
    .action(async (remotePath: string, outputDirectory: string) =>
      (await import('./commands/get')).runGet(remotePath, outputDirectory),
    );

  program
    .command('mount')
    .description('Serve a folder of a device as a WebDAV drive on this computer')
    .argument('<place>', REMOTE_PATH_HELP)
    .option('--port <port>', 'loopback port (default: any free port)', parsePort)
    .action(async (remotePath: string, { port = 0 }: { port?: number }) =>
      (await import('../mount/run-mount')).runMount(remotePath, port),
    );
}
