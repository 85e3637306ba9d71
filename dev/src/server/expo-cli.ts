import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import pWaitFor from 'p-wait-for';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const METRO_POLL_INTERVAL_MS = 200;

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

export interface MetroOptions {
  projectDirectory: string;
  port: number;
  flags: string[];
  environment?: NodeJS.ProcessEnv;
}

function spawnExpo(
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

export async function startMetro(options: MetroOptions): Promise<{ url: string; close(): void }> {
  const { projectDirectory, port, flags, environment } = options;
  const child = spawnExpo(
    ['start', projectDirectory, '--port', String(port), ...flags],
    environment,
  );
  const close = () => void child.kill();
  process.once('exit', close);

  const url = `http://127.0.0.1:${port}`;
  await pWaitFor(
    () => {
      if (child.exitCode !== null) throw new Error(`Metro exited with code ${child.exitCode}`);
      return isMetroReady(url);
    },
    { interval: METRO_POLL_INTERVAL_MS },
  );
  return { url, close };
}

function isMetroReady(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Has Metro build the web bundle, so that the first page load does not wait on a blank screen. */
export async function buildWebBundle(metroUrl: string): Promise<void> {
  const html = await (await fetch(metroUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`Metro's page at ${metroUrl} has no script`);
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}
