import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { verifyTarget } from '../support/remote-servers/remote-target';
import { startSamba } from '../support/remote-servers/samba';
import { describeStorageConformance } from './storage-conformance';

describeStorageConformance('Samba', (cleanup) => startSamba(cleanup, 'plain'));
describeStorageConformance('Samba with signing required', (cleanup) =>
  startSamba(cleanup, 'signing'),
);
describeStorageConformance('Samba with encryption required', (cleanup) =>
  startSamba(cleanup, 'encryption'),
);

describe('signing in to Samba', () => {
  const cleanup = createCleanupStack();
  let server: Awaited<ReturnType<typeof startSamba>>;
  beforeAll(async () => {
    server = await startSamba(cleanup, 'encryption');
  });
  afterAll(cleanup.runAll);

  it('tries a wrong password once', async () => {
    await expect(verifyTarget({ ...server.target, secret: 'wrong' })).rejects.toMatchObject({
      code: 'remote_auth_failed',
    });

    expect(await server.countRefusedLogins()).toBe(1);
  });

  it('reports an unknown share', async () => {
    await expect(verifyTarget({ ...server.target, share: 'missing' })).rejects.toThrow(
      'That share was not found',
    );
  });

  it('reports a missing root directory', async () => {
    await expect(verifyTarget({ ...server.target, path: '/missing' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
