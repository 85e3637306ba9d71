import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import { fromFileRow, type FileRow } from '@tuckloft/core/file-index/file-row';
import type { SqlDatabase, SqlStatement } from '@tuckloft/core/ports/sql-database';
import { v4 as createUuid } from 'uuid';
import { ROW_PAGE_SIZE } from './query-pages';

const UUID_LAST_GROUP_LENGTH = 12;

interface OutboxRow extends Pick<FileChange, 'op' | 'at'> {
  seq: number;
  batchId: string;
  previousPath: string | null;
  rowJson: string;
}

export interface OutboxEntry {
  seq: number;
  changeId: string;
  change: FileChange;
}

/** Committed changes, which go first to local subscribers and then to the hub. */
export interface Outbox {
  /** Skips local delivery of what is already there. Call it after the index opens. */
  load(): Promise<void>;
  deliverNewChanges(): Promise<void>;
  subscribe(listener: (changes: FileChange[]) => void): () => void;
  getDeliveredSeq(): number;
  /** The oldest page of entries that the hub has not confirmed, up to `lastSeq`. */
  listUnpublished(lastSeq: number): Promise<OutboxEntry[]>;
  getPublishedChangeId(): Promise<string | null>;
  markPublished(entry: Pick<OutboxEntry, 'seq' | 'changeId'>): Promise<void>;
}

/** Gives the outbox a new history, so that the hub asks for a snapshot. */
export function buildForceSnapshotStatement(): SqlStatement {
  return { sql: 'UPDATE outbox_state SET publishedChangeId = ?', params: [createUuid()] };
}

function toEntry({ seq, batchId, op, at, previousPath, rowJson }: OutboxRow): OutboxEntry {
  const file = { ...fromFileRow(JSON.parse(rowJson) as FileRow), deleted: op === 'delete' };
  const payload = { file, previousPath: previousPath ?? undefined };
  // The random batch id keeps change ids unique when a restored disk reuses a `seq`.
  const changeId =
    batchId.slice(0, -UUID_LAST_GROUP_LENGTH) +
    seq.toString(16).padStart(UUID_LAST_GROUP_LENGTH, '0');
  return { seq, changeId, change: { spaceId: file.spaceId, fileId: file.id, op, at, payload } };
}

export function createOutbox(database: SqlDatabase): Outbox {
  const listeners = new Set<(changes: FileChange[]) => void>();
  let deliveredSeq = 0;

  async function listEntries(afterSeq: number, lastSeq: number): Promise<OutboxEntry[]> {
    const rows = await database.queryRows<OutboxRow>(
      'SELECT * FROM outbox WHERE seq > ? AND seq <= ? ORDER BY seq LIMIT ?',
      [afterSeq, lastSeq, ROW_PAGE_SIZE],
    );
    return rows.map(toEntry);
  }

  return {
    async load() {
      const [row] = await database.queryRows<{ seq: number | null }>(
        'SELECT max(seq) AS seq FROM outbox',
      );
      deliveredSeq = row?.seq ?? 0;
    },
    async deliverNewChanges() {
      for (;;) {
        const entries = await listEntries(deliveredSeq, Number.MAX_SAFE_INTEGER);
        const lastEntry = entries.at(-1);
        if (!lastEntry) return;
        deliveredSeq = lastEntry.seq;
        const changes = entries.map(({ change }) => change);
        for (const listener of listeners) listener(changes);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getDeliveredSeq: () => deliveredSeq,
    listUnpublished: (lastSeq) => listEntries(0, lastSeq),
    async getPublishedChangeId() {
      const [row] = await database.queryRows<{ publishedChangeId: string | null }>(
        'SELECT publishedChangeId FROM outbox_state',
      );
      return row?.publishedChangeId ?? null;
    },
    markPublished: ({ seq, changeId }) =>
      database.runBatch([
        { sql: 'DELETE FROM outbox WHERE seq <= ?', params: [seq] },
        { sql: 'UPDATE outbox_state SET publishedChangeId = ?', params: [changeId] },
      ]),
  };
}
