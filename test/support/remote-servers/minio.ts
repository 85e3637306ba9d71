import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { AwsClient } from 'aws4fetch';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

export async function startMinio(cleanup: CleanupStack) {
  const homeDirectory = await createTemporaryDirectory(cleanup);
  const dataDirectory = join(homeDirectory, 'data');
  const port = await findFreePort();
  await mkdir(dataDirectory);
  await startServerProcess(cleanup, {
    program: 'minio',
    arguments: ['server', dataDirectory, '--address', `127.0.0.1:${port}`, '--quiet'],
    environment: {
      HOME: homeDirectory,
      MINIO_ROOT_USER: SAMPLE_USERNAME,
      MINIO_ROOT_PASSWORD: SAMPLE_PASSWORD,
      MINIO_BROWSER: 'off',
      MINIO_UPDATE: 'off',
      MINIO_CALLHOME_ENABLE: 'off',
      // Lifts the refusal to store data on the system's root disk.
      MINIO_CI_CD: 'on',
    },
    port,
  });

  // This client retries the 503 responses that MinIO sends while it starts.
  const client = new AwsClient({
    accessKeyId: SAMPLE_USERNAME,
    secretAccessKey: SAMPLE_PASSWORD,
    service: 's3',
  });
  const response = await client.fetch(`http://127.0.0.1:${port}/files`, { method: 'PUT' });
  if (!response.ok) throw new Error(`bucket creation failed: ${await response.text()}`);
  return { target: createTarget({ type: 's3', port, bucket: 'files', path: '/root prefix' }) };
}
