import pWaitFor from 'p-wait-for';
import { spawnExpo } from '../../../scripts/expo-cli';

const METRO_POLL_INTERVAL_MS = 200;

export interface MetroOptions {
  projectDirectory: string;
  port: number;
  flags: string[];
  environment?: NodeJS.ProcessEnv;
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
