import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

const PASSPHRASE = 'key passphrase';

/** Admits the current user with a generated key. A password would need a system account. */
export async function startOpenSsh(cleanup: CleanupStack) {
  const stateDirectory = await createTemporaryDirectory(cleanup);
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const hostKeyPath = join(stateDirectory, 'host-key');
  const userKeyPath = join(stateDirectory, 'user-key');
  const configPath = join(stateDirectory, 'sshd_config');
  const port = await findFreePort();

  execFileSync('ssh-keygen', ['-t', 'ed25519', '-N', '', '-f', hostKeyPath]);
  execFileSync('ssh-keygen', ['-t', 'ed25519', '-a', '1', '-N', PASSPHRASE, '-f', userKeyPath]);
  // Only as root does sshd need its privilege separation directory.
  if (userInfo().uid === 0) await mkdir('/run/sshd', { recursive: true });
  await writeFile(
    configPath,
    `ListenAddress 127.0.0.1:${port}
     HostKey ${hostKeyPath}
     AuthorizedKeysFile ${userKeyPath}.pub
     AuthenticationMethods publickey
     DisableForwarding yes
     StrictModes no
     UseDNS no
     PidFile none
     PrintMotd no
     PrintLastLog no
     SetEnv HOME=${stateDirectory}
     Subsystem sftp internal-sftp`,
  );
  await startServerProcess(cleanup, {
    program: 'sshd',
    arguments: ['-D', '-e', '-f', configPath],
    port,
  });

  const target = createTarget({
    type: 'sftp',
    port,
    path: rootDirectory,
    username: userInfo().username,
    authMethod: 'privateKey',
    secret: await readFile(userKeyPath, 'utf8'),
    passphrase: PASSPHRASE,
  });
  const [, fingerprint] = execFileSync('ssh-keygen', ['-l', '-f', hostKeyPath])
    .toString()
    .split(' ');
  return { target, rootDirectory, fingerprint };
}
