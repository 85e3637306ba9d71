import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './repository-paths';

const APP_MANIFEST_PATH = join(REPOSITORY_DIRECTORY, 'app/package.json');
const EXPO_CLI_PATH = createRequire(APP_MANIFEST_PATH).resolve('expo/bin/cli');

/** Keeps Expo from contacting its services, advertising itself, opening a browser or editing files. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
  // Expo chooses the mode itself; a test runner's value would change what Babel emits.
  NODE_ENV: undefined,
};

export function spawnExpo(
  args: string[],
  environment: NodeJS.ProcessEnv = {},
  workingDirectory?: string,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runExpo(args: string[], workingDirectory?: string): Promise<void> {
  const child = spawnExpo(args, {}, workingDirectory);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} exited with code ${child.exitCode}`);
}
