import type { Space } from '@tuckloft/core/contract/models/space';
import { useMemo } from 'react';
import { useAccount } from '../../account/use-account';
import { usePlatform } from '../../platform/use-platform';
import { createSpaceSource } from './space-source';

export function useSpaceSource({ id, nodeId, kind, access }: Space) {
  const account = useAccount();
  const platform = usePlatform().files;
  return useMemo(
    () => createSpaceSource(account, platform, { id, nodeId, kind, access }),
    [account, platform, id, nodeId, kind, access],
  );
}
