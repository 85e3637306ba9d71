import { createHash } from 'node:crypto';
import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

const MODULE_NAMES = [
  'mpm_event',
  'alias',
  'auth_digest',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'dav',
  'dav_fs',
];

/** mod_dav below `/dav`, with Digest authentication only. */
export async function startApacheWebdav(cleanup: CleanupStack) {
  const stateDirectory = await createTemporaryDirectory(cleanup);
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const configPath = join(stateDirectory, 'apache.conf');
  const port = await findFreePort();

  // Started as root, Apache changes to the user in its configuration.
  await Promise.all([chmod(stateDirectory, 0o777), chmod(rootDirectory, 0o777)]);
  const digest = createHash('md5')
    .update(`${SAMPLE_USERNAME}:files:${SAMPLE_PASSWORD}`)
    .digest('hex');
  await writeFile(join(stateDirectory, 'users'), `${SAMPLE_USERNAME}:files:${digest}\n`);
  await writeFile(
    configPath,
    `${MODULE_NAMES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
     ServerRoot ${stateDirectory}
     DefaultRuntimeDir ${stateDirectory}
     ServerName 127.0.0.1
     Listen 127.0.0.1:${port}
     User nobody
     Group nogroup
     PidFile apache.pid
     ErrorLog error.log
     DavLockDB ${stateDirectory}/locks
     Alias /dav ${rootDirectory}
     <Location /dav>
       Dav On
       AuthType Digest
       AuthName files
       AuthUserFile users
       Require valid-user
     </Location>`,
  );
  await startServerProcess(cleanup, {
    program: 'apache2',
    arguments: ['-DFOREGROUND', '-f', configPath],
    port,
  });
  return { target: createTarget({ type: 'webdav', port, path: '/dav' }), rootDirectory };
}
