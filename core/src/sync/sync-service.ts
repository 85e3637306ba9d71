import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NodeDirectory } from '../client/node-directory';
import { SLOW_RESPONSE_MS } from '../client/observed-hub-client';
import type { HubClient } from '../hub-client/hub-client';
import type { ChangeFeed } from './change-feed';
import type { EventPage, PreparedEventPage, PreparedSnapshotPage, Replica } from './replica';
import { writeInGroups } from './write-in-groups';

const POLL_WAIT_SECONDS = 20;
/** Entries scatter over the indexes, so a commit of any size can rewrite most of an index. */
const PAGES_PER_COMMIT = 10;

export interface SyncState {
  /** Spaces whose whole listing is in the `files` table. */
  completeSpaceIds: string[];
  /** True while a snapshot or a backlog of events is being fetched. */
  isCatchingUp: boolean;
}

export interface SyncService {
  store: StoreApi<SyncState>;
  /** Refreshes the nodes and brings the replica up to date. For pull-to-refresh and foregrounding. */
  syncNow(): Promise<void>;
}

export interface Synchronizer extends SyncService {
  /** Applies the events that the hub has now. */
  pullEvents(): Promise<void>;
  /** Waits for the next events or change of nodes, and applies them. */
  pollEvents(signal: AbortSignal): Promise<void>;
  /** Drops the spaces that no node lists any more, and fetches a snapshot of each new one. */
  reconcileSpaces(): Promise<void>;
  needsReconciliation(): boolean;
  waitUntilIdle(): Promise<void>;
}

interface SynchronizerParts {
  hub: HubClient;
  nodes: NodeDirectory;
  replica: Replica;
  changeFeed: ChangeFeed;
  /** Aborts when the account closes. */
  signal: AbortSignal;
}

export function createSynchronizer(parts: SynchronizerParts): Synchronizer {
  const { hub, nodes, replica, changeFeed, signal } = parts;
  const runExclusive = pLimit(1);
  let nodesVersion: string | undefined;
  const isSpaceComplete = (spaceId: string) => replica.findSpace(spaceId)?.snapshotCursor === null;
  const listReplicaSpaceIds = () => replica.listSpaces().map(({ id }) => id);
  const store = createStore<SyncState>(() => ({
    completeSpaceIds: listReplicaSpaceIds().filter(isSpaceComplete),
    isCatchingUp: false,
  }));

  function publishSpaces(spaceIds: string[]): void {
    store.setState({ completeSpaceIds: listReplicaSpaceIds().filter(isSpaceComplete) });
    changeFeed.publishChange({ spaceIds, events: [] });
  }

  function compareSpaces() {
    const listedSpaces = nodes.store.getState().nodes.flatMap((node) => node.spaces);
    const staleSpaceIds = replica
      .listSpaces()
      .filter(({ id, listingId }) => nodes.findSpace(id)?.space.listingId !== listingId)
      .map(({ id }) => id);
    const incompleteSpaceIds = listedSpaces
      .map(({ id }) => id)
      .filter((id) => staleSpaceIds.includes(id) || !isSpaceComplete(id));
    return { staleSpaceIds, incompleteSpaceIds };
  }

  async function runCatchUp(task: () => Promise<void>): Promise<void> {
    store.setState({ isCatchingUp: true });
    try {
      await task();
    } finally {
      store.setState({ isCatchingUp: false });
    }
  }

  async function* fetchSnapshotPages(id: string): AsyncGenerator<PreparedSnapshotPage> {
    let cursor = replica.findSpace(id)?.snapshotCursor;
    while (cursor !== null) {
      const page = await hub.call('GET /spaces/:id/snapshot', { id, cursor }, { signal });
      yield replica.prepareSnapshotPage(page);
      cursor = page.nextCursor;
    }
  }

  function fetchSnapshot(id: string): Promise<void> {
    return writeInGroups(fetchSnapshotPages(id), PAGES_PER_COMMIT, async (pages) => {
      await replica.commitSnapshotPages(id, pages);
      publishSpaces([id]);
    });
  }

  async function reconcileSpaces(): Promise<void> {
    const { staleSpaceIds, incompleteSpaceIds } = compareSpaces();
    if (staleSpaceIds.length > 0) {
      await replica.dropSpaces(staleSpaceIds);
      publishSpaces(staleSpaceIds);
    }
    for (const spaceId of incompleteSpaceIds) await runCatchUp(() => fetchSnapshot(spaceId));
  }

  async function resetReplica(seq: number): Promise<void> {
    const spaceIds = listReplicaSpaceIds();
    await replica.dropSpaces(spaceIds, seq);
    publishSpaces(spaceIds);
    await reconcileSpaces();
  }

  async function commitEventPages(pages: PreparedEventPage[]): Promise<void> {
    await replica.commitEventPages(pages);
    const events = pages.flatMap((page) => page.events);
    const spaceIds = [...new Set(events.map(({ spaceId }) => spaceId))];
    changeFeed.publishChange({ spaceIds, events });
  }

  const fetchEventPage = (after: number) => hub.call('GET /sync', { after }, { signal });

  async function followLog(firstPage: EventPage): Promise<void> {
    let page = firstPage;
    async function* fetchEventPages(): AsyncGenerator<PreparedEventPage> {
      while (!page.reset) {
        yield replica.prepareEventPage(page);
        if (!page.more) return;
        page = await fetchEventPage(page.seq);
      }
    }
    await writeInGroups(fetchEventPages(), PAGES_PER_COMMIT, commitEventPages);
    if (page.reset) await resetReplica(page.seq);
  }

  function applyEventPages(firstPage: EventPage): Promise<void> {
    return firstPage.more ? runCatchUp(() => followLog(firstPage)) : followLog(firstPage);
  }

  const pullEvents = async () => applyEventPages(await fetchEventPage(replica.getSeq()));

  return {
    store,
    async syncNow() {
      await nodes.refreshNodes();
      await runExclusive(reconcileSpaces);
      await runExclusive(pullEvents);
    },
    pullEvents: () => runExclusive(pullEvents),
    async pollEvents(pollSignal) {
      const after = replica.getSeq();
      // The first poll returns at once to learn `nodesVersion`.
      const wait = nodesVersion ? POLL_WAIT_SECONDS : 0;
      const page = await hub.call(
        'GET /sync',
        { after, wait, nodesVersion },
        { signal: pollSignal, timeoutMs: wait > 0 ? wait * 1000 + SLOW_RESPONSE_MS : undefined },
      );
      await runExclusive(async () => {
        // A concurrent pull has made this page obsolete when the position has moved.
        if (replica.getSeq() === after) await applyEventPages(page);
      });
      if (page.nodesChanged || page.nodesVersion !== nodesVersion) await nodes.refreshNodes();
      nodesVersion = page.nodesVersion;
    },
    reconcileSpaces: () => runExclusive(reconcileSpaces),
    needsReconciliation: () => Object.values(compareSpaces()).some((ids) => ids.length > 0),
    waitUntilIdle: () => runExclusive(async () => {}),
  };
}
