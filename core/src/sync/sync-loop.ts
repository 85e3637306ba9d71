import type { NodeDirectory } from '../client/node-directory';
import { isHubOutage } from '../client/observed-hub-client';
import { sleep, type Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';
import type { NetworkMonitor } from '../ports/network-monitor';
import type { Synchronizer } from './sync-service';

const RETRY_DELAY_MS = 3_000;
/** Lets a burst of changes collect into one page. */
const POLL_GAP_MS = 100;

interface SyncLoopParts {
  synchronizer: Synchronizer;
  nodes: NodeDirectory;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  logger: Logger;
  signal: AbortSignal;
}

/** Keeps the nodes and the replica current until `signal` aborts. It never rejects. */
export async function runSyncLoop(parts: SyncLoopParts): Promise<void> {
  const { synchronizer, nodes, networkMonitor, clock, logger, signal } = parts;
  let cycle = new AbortController();
  const restartCycle = () => cycle.abort();

  async function runCycle(cycleSignal: AbortSignal): Promise<void> {
    await nodes.refreshNodes({ signal: cycleSignal });
    // That refresh can itself abort the cycle, so the spaces are reconciled before the check.
    await synchronizer.reconcileSpaces();
    while (!cycleSignal.aborted) {
      await synchronizer.pollEvents(cycleSignal);
      await synchronizer.reconcileSpaces();
      await sleep(clock, POLL_GAP_MS, cycleSignal);
    }
  }

  signal.addEventListener('abort', restartCycle);
  // A held request is dead after a change of network, but would fail only at its timeout.
  const unsubscribeNetwork = networkMonitor.subscribe(({ isConnected }) => {
    if (!isConnected) nodes.store.setState({ isHubReachable: false });
    restartCycle();
  });
  const unsubscribeNodes = nodes.store.subscribe((state, previous) => {
    if (state.nodes !== previous.nodes && synchronizer.needsReconciliation()) restartCycle();
  });

  while (!signal.aborted) {
    cycle = new AbortController();
    try {
      await runCycle(cycle.signal);
    } catch (err) {
      if (!isHubOutage(err)) logger.warn({ err }, 'sync failed');
      // The random part spreads the reconnections after a hub restart.
      await sleep(clock, RETRY_DELAY_MS * (0.5 + Math.random()), cycle.signal);
    }
  }
  unsubscribeNetwork();
  unsubscribeNodes();
}
