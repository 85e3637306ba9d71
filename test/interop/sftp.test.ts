import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { startOpenSsh } from '../support/remote-servers/openssh';
import { pinTarget, verifyTarget } from '../support/remote-servers/remote-target';
import { describeStorageConformance } from './storage-conformance';

describeStorageConformance('SFTP on OpenSSH', startOpenSsh);

describe('signing in to OpenSSH', () => {
  const cleanup = createCleanupStack();
  let server: Awaited<ReturnType<typeof startOpenSsh>>;
  beforeAll(async () => {
    server = await startOpenSsh(cleanup);
  });
  afterAll(cleanup.runAll);

  it('shows the fingerprint that ssh-keygen prints', async () => {
    expect((await pinTarget(server.target)).fingerprint).toBe(server.fingerprint);
  });

  it('reports a wrong passphrase', async () => {
    await expect(verifyTarget({ ...server.target, passphrase: 'wrong' })).rejects.toThrow(
      'passphrase',
    );
  });

  it('says so when the server takes no passwords', async () => {
    const target = await pinTarget(server.target);

    await expect(verifyTarget({ ...target, authMethod: 'password' })).rejects.toThrow(
      'Use a private key',
    );
  });
});
