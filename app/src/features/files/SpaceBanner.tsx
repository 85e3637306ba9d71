import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatNumber } from '@tuckloft/core/format/format-count';
import { useIsOffline } from '../../account/use-is-offline';
import { useNow } from '../../account/use-now';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Notice } from '../../kit/Notice';
import { formatPresence } from '../devices/node-summary';

interface SpaceBannerProps {
  node: StorageNode;
  /** What being offline means on this screen. */
  offlineDetail?: string;
}

/** Says why the listing may be out of date or incomplete. */
export function SpaceBanner({
  node,
  offlineDetail = 'Changes wait in Transfers.',
}: SpaceBannerProps) {
  const nowMs = useNow();
  const { disk, indexing } = node.health;

  if (useIsOffline()) return <OfflineBanner detail={offlineDetail} />;
  if (node.status !== 'online') {
    const presence = formatPresence(node, { nowMs, isStale: false });
    return (
      <Notice isInset icon="offline" message={`${presence}. Turn on ${node.name} to open files.`} />
    );
  }
  if (disk === 'missing') {
    return (
      <Notice isInset tone="danger" message={`Disk missing. Connect it to ${node.name} again.`} />
    );
  }
  if (!indexing) return null;
  const progress = `${formatNumber(indexing.doneCount)} of ${formatNumber(indexing.totalCount)}`;
  return (
    <Notice isInset icon="refresh" message={`Adding files found on ${node.name}: ${progress}`} />
  );
}
