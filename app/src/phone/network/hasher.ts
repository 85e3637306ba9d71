import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { createHash } from 'react-native-quick-crypto';

export const createPhoneHasher: CreateHasher = async () => {
  const hash = createHash('sha256');
  return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest('hex') };
};
