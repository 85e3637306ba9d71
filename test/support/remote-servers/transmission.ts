import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTarget } from './remote-target';
import { startServerProcess } from './server-process';

/** Listens on loopback only, with every way of finding peers turned off. */
export async function startTransmission(cleanup: CleanupStack) {
  const directory = await createTemporaryDirectory(cleanup);
  const port = await findFreePort();
  const settings = {
    'bind-address-ipv4': '127.0.0.1',
    'bind-address-ipv6': '::1',
    'peer-port': await findFreePort(),
    'dht-enabled': false,
    'lpd-enabled': false,
    'pex-enabled': false,
    'utp-enabled': false,
    'port-forwarding-enabled': false,
    'blocklist-enabled': false,
    'download-dir': directory,
    'rpc-bind-address': '127.0.0.1',
    'rpc-port': port,
    'rpc-authentication-required': true,
    'rpc-username': SAMPLE_USERNAME,
    'rpc-password': SAMPLE_PASSWORD,
  };
  await writeFile(join(directory, 'settings.json'), JSON.stringify(settings));
  await startServerProcess(cleanup, {
    program: 'transmission-daemon',
    arguments: ['--foreground', '--config-dir', directory],
    environment: { HOME: directory },
    port,
  });
  return createTarget({ type: 'downloader', port });
}
