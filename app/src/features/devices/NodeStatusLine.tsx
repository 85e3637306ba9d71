import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useIsOffline } from '../../account/use-is-offline';
import { useNow } from '../../account/use-now';
import { Text } from '../../kit/Text';
import { formatPresence, PLATFORM_LABELS } from './node-summary';

interface NodeStatusLineProps {
  node: StorageNode;
  isCentered?: boolean;
}

/** "Linux · Online" */
export function NodeStatusLine({ node, isCentered }: NodeStatusLineProps) {
  const isStale = useIsOffline();
  const nowMs = useNow();
  const isOnline = node.status === 'online' && !isStale;
  return (
    <Text variant="detail" color="muted" isCentered={isCentered}>
      {PLATFORM_LABELS[node.platform]} ·{' '}
      <Text variant={isOnline ? 'detailStrong' : 'detail'} color={isOnline ? 'good' : 'muted'}>
        {formatPresence(node, { nowMs, isStale })}
      </Text>
    </Text>
  );
}
