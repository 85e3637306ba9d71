import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

async function serveDirectory(cleanup: CleanupStack, protocol: string, loginArguments: string[]) {
  const directory = await createTemporaryDirectory(cleanup);
  const port = await findFreePort();
  const options = [`--addr=127.0.0.1:${port}`, '--config=', '--dir-cache-time=1s'];
  await startServerProcess(cleanup, {
    program: 'rclone',
    arguments: ['serve', protocol, directory, ...options, ...loginArguments],
    environment: { HOME: await createTemporaryDirectory(cleanup) },
    port,
  });
  return { directory, port };
}

/** Uses Basic authentication, with a password outside Latin-1. */
export async function startRcloneWebdav(cleanup: CleanupStack) {
  const secret = 'пароль-密码';
  const { directory, port } = await serveDirectory(cleanup, 'webdav', [
    `--user=${SAMPLE_USERNAME}`,
    `--pass=${secret}`,
  ]);
  return { target: createTarget({ type: 'webdav', port, secret }), rootDirectory: directory };
}

/** Needs rclone 1.65 or later. */
export async function startRcloneS3(cleanup: CleanupStack) {
  const { directory, port } = await serveDirectory(cleanup, 's3', [
    `--auth-key=${SAMPLE_USERNAME},${SAMPLE_PASSWORD}`,
  ]);
  const rootDirectory = join(directory, 'files');
  await mkdir(rootDirectory);
  return { target: createTarget({ type: 's3', port, bucket: 'files' }), rootDirectory };
}
