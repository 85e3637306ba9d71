import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

const SECURITY_SETTINGS = {
  plain: 'server smb encrypt = off',
  // Asynchronous I/O sends unsigned interim responses, which rclone 1.73 and earlier wrongly reject.
  signing: 'server signing = mandatory\n aio read size = 0\n aio write size = 0',
  encryption: 'server smb encrypt = required',
};
const STATE_SETTINGS = [
  'private dir',
  'lock directory',
  'state directory',
  'cache directory',
  'pid directory',
];

/** Has its own password database, in which the sample login maps to the current user. */
export async function startSamba(cleanup: CleanupStack, security: keyof typeof SECURITY_SETTINGS) {
  const stateDirectory = await createTemporaryDirectory(cleanup);
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const configPath = join(stateDirectory, 'smb.conf');
  const logPath = join(stateDirectory, 'log.smbd');
  const { username } = userInfo();
  const port = await findFreePort();

  await writeFile(join(stateDirectory, 'users.map'), `${username} = ${SAMPLE_USERNAME}\n`);
  await writeFile(
    configPath,
    `[global]
     server role = standalone server
     netbios name = TEST
     interfaces = 127.0.0.1
     bind interfaces only = yes
     smb ports = ${port}
     disable netbios = yes
     multicast dns register = no
     load printers = no
     printcap name = /dev/null
     disable spoolss = yes
     ${STATE_SETTINGS.map((name) => `${name} = ${stateDirectory}`).join('\n')}
     ncalrpc dir = ${stateDirectory}/ncalrpc
     username map = ${stateDirectory}/users.map
     log level = 0 auth_audit:2
     ${SECURITY_SETTINGS[security]}
     [files]
     path = ${rootDirectory}
     read only = no`,
  );
  execFileSync('pdbedit', ['--configfile', configPath, '--create', '-t', '--user', username], {
    input: `${SAMPLE_PASSWORD}\n${SAMPLE_PASSWORD}\n`,
    stdio: 'pipe',
  });
  await startServerProcess(cleanup, {
    program: 'smbd',
    arguments: [
      '--foreground',
      '--no-process-group',
      '--configfile',
      configPath,
      '-l',
      stateDirectory,
    ],
    port,
  });

  return {
    target: createTarget({ type: 'samba', port, share: 'files' }),
    rootDirectory,
    async countRefusedLogins() {
      return (
        (await readFile(logPath, 'utf8')).match(/status \[NT_STATUS_WRONG_PASSWORD\]/g)?.length ?? 0
      );
    },
  };
}
