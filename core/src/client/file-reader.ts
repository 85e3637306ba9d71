import { parseInput, TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import { fileQuerySchema, type FilePage, type FileQueryInput } from '../contract/models/file-query';
import { findFileById, listFiles } from '../file-index/file-queries';
import type { HubClient } from '../hub-client/hub-client';
import type { SqlDatabase } from '../ports/sql-database';
import type { ConnectionManager } from '../routing/connection-manager';
import type { ChangeFeed } from '../sync/change-feed';
import type { SyncService } from '../sync/sync-service';
import { isConnectivityError } from '../transfers/retries';
import type { NodeDirectory } from './node-directory';

export interface FileReader extends Pick<ChangeFeed, 'subscribeToChanges'> {
  /** Answers from the replica once the space is complete, and from the hub or the node before. */
  listFiles(spaceId: string, query: FileQueryInput): Promise<FilePage>;
  /** Rejects with `not_found`. */
  getFile(fileId: string): Promise<FileEntry>;
}

type ListingSource = 'replica' | 'hub' | 'node';

interface FileReaderParts {
  database: SqlDatabase;
  hub: HubClient;
  nodes: NodeDirectory;
  connections: ConnectionManager;
  sync: SyncService;
  changeFeed: ChangeFeed;
}

export function createFileReader(parts: FileReaderParts): FileReader {
  const { database, hub, nodes, connections, sync, changeFeed } = parts;

  /** Such a node can have changes that neither the hub nor the replica knows. */
  const isReachableOnlyByLink = (nodeId: string) =>
    connections.store.getState().statuses[nodeId]?.phase === 'connected' &&
    !nodes.isReachableThroughHub(nodeId);

  async function findFileOnNode(nodeId: string, id: string): Promise<FileEntry | null> {
    try {
      // An empty range returns only the entry.
      return (
        await connections.getConnection(nodeId).call('GET /files/:id/content', { id, length: 0 })
      ).file;
    } catch (error) {
      // The id is a folder or belongs to another node, or the link is lost. The replica answers then.
      if (error instanceof TuckloftError) return null;
      throw error;
    }
  }

  /** Returns the most current source that answers promptly, and the one to use if it does not. */
  function chooseSources(spaceId: string): [ListingSource, ListingSource?] {
    const { node } = nodes.getSpace(spaceId);
    const { isHubReachable } = nodes.store.getState();
    const { completeSpaceIds, isCatchingUp } = sync.store.getState();
    if (!completeSpaceIds.includes(spaceId))
      return isHubReachable ? ['hub', 'node'] : ['node', 'hub'];

    if (isReachableOnlyByLink(node.id)) return ['node', 'replica'];
    return isCatchingUp && isHubReachable ? ['hub', 'replica'] : ['replica'];
  }

  function readPage(source: ListingSource, spaceId: string, input: FileQueryInput) {
    const query = parseInput(fileQuerySchema, input);
    if (source === 'replica') return listFiles(database, spaceId, query);
    const request = { ...query, id: spaceId };
    if (source === 'hub') return hub.call('GET /spaces/:id/files', request);
    const { node } = nodes.getSpace(spaceId);
    return connections.getConnection(node.id).call('GET /spaces/:id/files', request);
  }

  return {
    subscribeToChanges: changeFeed.subscribeToChanges,
    async listFiles(spaceId, query) {
      const [source, fallbackSource] = chooseSources(spaceId);
      try {
        return await readPage(source, spaceId, query);
      } catch (error) {
        if (!fallbackSource || !isConnectivityError(error)) throw error;
        return readPage(fallbackSource, spaceId, query);
      }
    },
    async getFile(id) {
      for (const node of nodes.store.getState().nodes) {
        const file = isReachableOnlyByLink(node.id) && (await findFileOnNode(node.id, id));
        if (file) return file;
      }
      return (await findFileById(database, id)) ?? (await hub.call('GET /files/:id', { id })).file;
    },
  };
}
