import type { BackupContext } from './backup-context';
import type { BackupSettings } from './backup-settings';
import type { WaitReason } from './backup-state';

type ConditionContext = Pick<BackupContext, 'networkMonitor' | 'nodes'>;

/** Returns what prevents a pass from starting or continuing, if anything does. */
export function findBlocker(
  context: ConditionContext,
  settings: BackupSettings,
): WaitReason | null {
  if (findTarget(context, settings)?.space.access !== 'readwrite') return { kind: 'noTarget' };
  const { isConnected, isCellular } = context.networkMonitor.getState();
  if (!isConnected) return { kind: 'network' };
  return settings.wifiOnly && isCellular ? { kind: 'wifi' } : null;
}

/** Calls `listener` when the network changes, or the target changes in a way that affects a pass. */
export function subscribeToConditions(
  context: ConditionContext,
  getSettings: () => BackupSettings,
  listener: (blocker: WaitReason | null) => void,
): () => void {
  const notifyListener = () => listener(findBlocker(context, getSettings()));

  function getTargetKey(): string {
    const target = findTarget(context, getSettings());
    if (!target) return '';
    const { node, space } = target;
    const { disk, damagedFileCount } = node.health;
    return [
      node.id,
      node.status,
      node.quotaBytes,
      disk,
      damagedFileCount,
      space.access,
      space.listingId,
    ].join();
  }

  let targetKey = getTargetKey();
  const unsubscribeFromNetwork = context.networkMonitor.subscribe(notifyListener);
  const unsubscribeFromNodes = context.nodes.store.subscribe(() => {
    const previousKey = targetKey;
    targetKey = getTargetKey();
    if (targetKey !== previousKey) notifyListener();
  });
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromNodes();
  };
}

function findTarget({ nodes }: ConditionContext, { spaceId }: BackupSettings) {
  return spaceId === null ? null : nodes.findSpace(spaceId);
}
