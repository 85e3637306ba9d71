import type { StatsFs } from 'node:fs';
import type { DiskVolume } from '@tuckloft/vault/disk/disk';

export const FAT_MAX_FILE_BYTES = 2 ** 32 - 1;

/** File system types of Linux's statfs. NTFS and exFAT are often mounted through FUSE. */
export const LINUX_FILE_SYSTEMS = {
  fat: 0x4d44,
  exfat: 0x2011bab0,
  ntfs: 0x5346544e,
  ntfs3: 0x7366746e,
  cifs: 0xff534d42,
  smb2: 0xfe534d42,
  fuse: 0x65735546,
};

/** Only Linux names the file system. Elsewhere FAT32 refuses an oversized file as it is written. */
export function toDiskVolume(
  { type, bavail, bsize }: Pick<StatsFs, 'type' | 'bavail' | 'bsize'>,
  platform: NodeJS.Platform,
): DiskVolume {
  const linuxType = platform === 'linux' ? type : -1;
  const hasWindowsNames =
    platform === 'win32' || Object.values(LINUX_FILE_SYSTEMS).includes(linuxType);
  return {
    freeBytes: bavail * bsize,
    maxFileBytes: linuxType === LINUX_FILE_SYSTEMS.fat ? FAT_MAX_FILE_BYTES : null,
    nameRules: hasWindowsNames ? 'windows' : 'posix',
  };
}
