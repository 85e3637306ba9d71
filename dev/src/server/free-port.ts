import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port before it is used.
const MIN_PORT = 12_000;
const MAX_PORT = 32_000;
const MAX_ATTEMPT_COUNT = 50;

/** Returns a loopback port that is free now, for programs that must know their port in advance. */
export async function findFreePort(): Promise<number> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const port = randomInt(MIN_PORT, MAX_PORT);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`no free port between ${MIN_PORT} and ${MAX_PORT}`);
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** A stable port keeps the browser's saved sign-in valid from one run to the next. */
export async function choosePort(preferredPort: number): Promise<number> {
  return (await isPortFree(preferredPort)) ? preferredPort : findFreePort();
}
