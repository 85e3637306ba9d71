import type { RemoteAppType } from '../contract/models/remote-app';

export interface RemoteAppTraits {
  /** Where an entry opens. */
  view: 'web' | 'terminal' | 'files';
  defaultPort: number;
  /** True for protocols over HTTP, which may use HTTPS. */
  usesHttp: boolean;
  acceptsPrivateKey: boolean;
}

const HTTPS_PORT = 443;
const HTTP_TRAITS = { defaultPort: 80, usesHttp: true, acceptsPrivateKey: false };
const SSH_TRAITS = { defaultPort: 22, usesHttp: false, acceptsPrivateKey: true };

export const REMOTE_APP_TRAITS: Record<RemoteAppType, RemoteAppTraits> = {
  web: { ...HTTP_TRAITS, view: 'web' },
  router: { ...HTTP_TRAITS, view: 'web' },
  // The ports of Transmission and Jellyfin.
  downloader: { ...HTTP_TRAITS, view: 'web', defaultPort: 9091 },
  media: { ...HTTP_TRAITS, view: 'web', defaultPort: 8096 },
  ssh: { ...SSH_TRAITS, view: 'terminal' },
  sftp: { ...SSH_TRAITS, view: 'files' },
  webdav: { ...HTTP_TRAITS, view: 'files' },
  s3: { ...HTTP_TRAITS, view: 'files' },
  samba: { view: 'files', defaultPort: 445, usesHttp: false, acceptsPrivateKey: false },
};

export function getDefaultPort(type: RemoteAppType, isHttps: boolean): number {
  const { usesHttp, defaultPort } = REMOTE_APP_TRAITS[type];
  return usesHttp && isHttps ? HTTPS_PORT : defaultPort;
}
