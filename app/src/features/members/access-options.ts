import type { Access } from '@tuckloft/core/contract/models/membership';

export const ACCESS_LABELS: Record<Access, string> = {
  readwrite: 'Read and write',
  read: 'Read only',
};

export const ACCESS_OPTIONS = [
  {
    value: 'readwrite',
    label: ACCESS_LABELS.readwrite,
    detail: 'Changes shared files, and gets a private space for backups.',
  },
  { value: 'read', label: ACCESS_LABELS.read, detail: 'Views and downloads shared files.' },
] as const;
