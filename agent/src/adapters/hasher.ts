import { createHash } from 'node:crypto';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';

export const createNodeHasher: CreateHasher = async () => {
  const hash = createHash('sha256');
  return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest('hex') };
};
