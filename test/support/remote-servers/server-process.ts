import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';
import type { CleanupStack } from '../cleanup-stack';
import { waitUntil } from '../wait-until';

interface ServerCommand {
  program: string;
  arguments: string[];
  port: number;
  environment?: Record<string, string>;
}

/** Debian keeps daemons in /usr/sbin, which is not on the PATH of ordinary users. */
function findProgram(name: string): string {
  const directories = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  const path = directories.map((directory) => join(directory, name)).find(existsSync);
  if (!path) throw new Error(`${name} is not on PATH`);
  return path;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

/** Resolves once the program listens on its loopback port. */
export async function startServerProcess(
  cleanup: CleanupStack,
  command: ServerCommand,
): Promise<void> {
  const child = spawn(findProgram(command.program), command.arguments, {
    env: { PATH: process.env.PATH, ...command.environment },
    // Samba and Apache fork, and signal their whole process group.
    detached: true,
    // smbd takes a socket on its standard input for a client from inetd.
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (bytes) => (output = `${output}${bytes}`.slice(-4000)));
  }
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  cleanup.add(async () => {
    if (hasExited() || child.pid === undefined) return;
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'exit');
  });

  await waitUntil(async () => hasExited() || isListening(command.port));
  if (hasExited()) throw new Error(`${command.program} exited: ${output}`);
}
