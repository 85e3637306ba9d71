import { createServer } from 'node:net';
import { isRcloneInstalled } from '@tuckloft/agent/remotes/smb/rclone-daemon';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { createTarget, verifyTarget } from '../../support/remote-servers/remote-target';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const cleanup = createCleanupStack();
beforeEach(async () => {
  vi.stubEnv('PATH', await createTemporaryDirectory(cleanup));
  cleanup.add(vi.unstubAllEnvs);
});
afterEach(cleanup.runAll);

it('detects that rclone is not installed', async () => {
  expect(await isRcloneInstalled()).toBe(false);
});

it('tells the user that a SAMBA entry needs rclone', async () => {
  const { port, close } = await serveOnLoopback(createServer());
  cleanup.add(close);

  await expect(verifyTarget(createTarget({ type: 'samba', port, share: 'files' }))).rejects.toThrow(
    'SAMBA needs rclone',
  );
});
