import type { RemoteAddress, RemoteAppType } from '@tuckloft/core/contract/models/remote-app';
import { getDefaultPort } from '@tuckloft/core/remote-apps/remote-app-types';
import { formatAuthority } from '@tuckloft/core/remote-apps/remote-origin';
import type { IconName } from '../../kit/icon-names';

interface TypeLabels {
  name: string;
  icon: IconName;
  description: string;
}

export const TYPE_LABELS: Record<RemoteAppType, TypeLabels> = {
  web: {
    name: 'Web',
    icon: 'web',
    description: 'Any page on your home network',
  },
  router: { name: 'Router', icon: 'router', description: 'Your router’s settings page' },
  downloader: {
    name: 'Downloader',
    icon: 'downloader',
    description: 'Transmission, qBittorrent or similar',
  },
  media: {
    name: 'Media',
    icon: 'media',
    description: 'A media server or a camera',
  },
  ssh: { name: 'SSH', icon: 'terminal', description: 'A terminal on a computer at home' },
  webdav: {
    name: 'WebDAV',
    icon: 'cloud',
    description: 'Files on Nextcloud or a NAS',
  },
  sftp: { name: 'SFTP', icon: 'server', description: 'Files on a computer with SSH' },
  samba: {
    name: 'SAMBA',
    icon: 'networkFolder',
    description: 'A Windows, Mac or NAS share',
  },
  s3: { name: 'S3', icon: 'bucket', description: 'A bucket on MinIO or similar' },
};

export const SAMBA_UNAVAILABLE_MESSAGE =
  'SAMBA needs rclone. Install it on the storage device, then restart Tuckloft there.';

export function describeAddress(address: RemoteAddress): string {
  const authority = formatAuthority(address, getDefaultPort(address.type, address.isHttps));
  return `${TYPE_LABELS[address.type].name} · ${authority}`;
}

export function getSecretLabel(type: RemoteAppType, isPrivateKey: boolean): string {
  if (isPrivateKey) return 'Private key';
  return type === 's3' ? 'Secret key' : 'Password';
}
