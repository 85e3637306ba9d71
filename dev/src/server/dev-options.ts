import { statSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { listExternalAddresses } from '@tuckloft/agent/network/addresses';

export interface DevOptions {
  /** With `--lan`, this computer's address on the local network. */
  lanAddress?: string;
  /** With `--gallery DIR`, the photos to use in place of the generated ones. */
  galleryDirectory?: string;
  shouldReset: boolean;
}

export function parseDevOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      gallery: { type: 'string' },
      reset: { type: 'boolean', default: false },
    },
  });
  const lanAddress = values.lan ? listExternalAddresses().find(isIPv4) : undefined;
  if (values.lan && !lanAddress)
    throw new Error('--lan: this computer has no IPv4 network address');

  // npm runs scripts in the repository's root, and keeps the caller's directory in INIT_CWD.
  const galleryDirectory = values.gallery && resolve(process.env.INIT_CWD ?? '', values.gallery);
  if (galleryDirectory && !statSync(galleryDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--gallery: ${galleryDirectory} is not a directory`);
  }
  return { lanAddress, galleryDirectory, shouldReset: values.reset };
}
