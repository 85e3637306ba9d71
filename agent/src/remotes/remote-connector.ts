import type { LookupFunction } from 'node:net';
import type { RemoteAppType } from '@tuckloft/core/contract/models/remote-app';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import type { RemoteClient, RemoteConnector } from '@tuckloft/vault/remotes/remote-connector';
import { createS3Client } from './s3/s3-client';
import { createSmbClient } from './smb/smb-client';
import { createSftpClient } from './ssh/sftp-client';
import { createShellClient } from './ssh/shell-client';
import { createTargetDialer, type TargetDialer } from './target-dialer';
import { createWebAppClient } from './web/web-app-client';
import { createWebdavClient } from './webdav/webdav-client';

type CreateClient = (target: RemoteTarget, dialer: TargetDialer) => RemoteClient;

const CLIENT_FACTORIES: Record<RemoteAppType, CreateClient> = {
  web: createWebAppClient,
  router: createWebAppClient,
  downloader: createWebAppClient,
  media: createWebAppClient,
  ssh: createShellClient,
  sftp: createSftpClient,
  webdav: createWebdavClient,
  samba: createSmbClient,
  s3: createS3Client,
};

export function createRemoteConnector({ lookup }: { lookup: LookupFunction }): RemoteConnector {
  return (target) => CLIENT_FACTORIES[target.type](target, createTargetDialer(target, lookup));
}
