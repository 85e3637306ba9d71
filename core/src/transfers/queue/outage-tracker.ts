import type { NodeDirectory } from '../../client/node-directory';
import { hasErrorCode } from '../../contract/errors';
import type { CancelTimer, Clock } from '../../ports/clock';
import type { NetworkMonitor } from '../../ports/network-monitor';
import type { ConnectionManager } from '../../routing/connection-manager';
import { isConnectivityError, isUnreachableError } from '../retries';

export const PROBE_INTERVAL_MS = 10_000;

export interface OutageParts {
  nodes: NodeDirectory;
  connections: ConnectionManager;
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

/** A refusal counts as reached: the transfer then fails with the node's reason. */
export function canReachNode(connections: ConnectionManager, nodeId: string): Promise<boolean> {
  return connections.connect(nodeId).then(
    () => true,
    (error) => !isConnectivityError(error),
  );
}

/** Tracks which nodes cannot be reached now. `onChange` runs whenever that may have changed. */
export function createOutageTracker(parts: OutageParts, onChange: () => void) {
  const { nodes, connections, networkMonitor, clock } = parts;
  const probeTimers = new Map<string, CancelTimer>();

  function endOutages(nodeIds: string[]): void {
    for (const nodeId of nodeIds) {
      probeTimers.get(nodeId)?.();
      probeTimers.delete(nodeId);
    }
    onChange();
  }

  function endOutagesWhere(hasRecovered: (nodeId: string) => boolean): void {
    const nodeIds = [...probeTimers.keys()].filter(hasRecovered);
    if (nodeIds.length > 0) endOutages(nodeIds);
  }

  // With the hub down nothing announces a node's return, so it is dialed periodically.
  function scheduleProbe(nodeId: string): void {
    probeTimers.get(nodeId)?.();
    probeTimers.set(
      nodeId,
      clock.setTimeout(() => void probeNode(nodeId), PROBE_INTERVAL_MS),
    );
  }

  async function probeNode(nodeId: string): Promise<void> {
    const isReachable = await canReachNode(connections, nodeId);
    if (!probeTimers.has(nodeId)) return;
    if (isReachable) endOutages([nodeId]);
    else scheduleProbe(nodeId);
  }

  const unsubscribers = [
    networkMonitor.subscribe(() => endOutages([...probeTimers.keys()])),
    nodes.store.subscribe((state, previous) =>
      endOutagesWhere((nodeId) => {
        const getPresence = ({ isHubReachable, nodes }: typeof state) =>
          isHubReachable ? (nodes.find(({ id }) => id === nodeId)?.status ?? 'removed') : 'offline';
        return getPresence(state) !== 'offline' && getPresence(state) !== getPresence(previous);
      }),
    ),
    connections.store.subscribe((state, previous) =>
      endOutagesWhere((nodeId) => {
        const isLinked = ({ statuses }: typeof state) => statuses[nodeId]?.phase === 'connected';
        return isLinked(state) && !isLinked(previous);
      }),
    ),
  ];

  return {
    /** True when `error` means that there was no path to the node, so no retry is used. */
    isOutageError: (error: unknown, spaceIds: string[]) =>
      isUnreachableError(error) ||
      // A refused sign-in must not fail the queue, which is kept for the next one.
      hasErrorCode(error, 'unauthorized') ||
      (hasErrorCode(error, 'access_removed') && spaceIds.every(nodes.findSpace)) ||
      (isConnectivityError(error) && !networkMonitor.getState().isConnected),
    getWaitReason(nodeId: string): 'network' | 'node' | null {
      if (!networkMonitor.getState().isConnected) return 'network';
      return probeTimers.has(nodeId) ? 'node' : null;
    },
    reportOutage(nodeId: string): void {
      if (probeTimers.has(nodeId)) return;
      scheduleProbe(nodeId);
      onChange();
    },
    close(): void {
      for (const unsubscribe of unsubscribers) unsubscribe();
      for (const cancelTimer of probeTimers.values()) cancelTimer();
      probeTimers.clear();
    },
  };
}
