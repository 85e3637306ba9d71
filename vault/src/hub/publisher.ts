import { fromFileRow, type FileRow } from '@tuckloft/core/file-index/file-row';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { queryPages } from '../catalog/query-pages';
import type { StorageServices } from '../storage-services';
import type { VaultContext } from '../vault-context';

/** The hub may have to rewrite every entry of a large space. */
const COMMIT_TIMEOUT_MS = 10 * 60_000;

export interface Publisher {
  /** Resolves once the hub has every change that was committed before the call. */
  publishChanges(): Promise<void>;
  /** Makes the next `publishChanges` compare histories with the hub, even with nothing to send. */
  requestHistoryCheck(): void;
}

export function createPublisher(
  { outbox, database, logger }: StorageServices,
  callHub: VaultContext['callHub'],
): Publisher {
  const runExclusive = pLimit(1);
  let requestedCheckCount = 0;
  let finishedCheckCount = 0;

  /** Changes that commit meanwhile stay in the outbox, and correct whatever the pages missed. */
  async function publishSnapshot(): Promise<void> {
    logger.info({}, 'history differs from the hub; publishing a snapshot');
    const snapshotId = createUuid();
    const lastChange = { seq: outbox.getDeliveredSeq(), changeId: createUuid() };
    for await (const rows of queryPages<FileRow>(database, 'files')) {
      await callHub('publishSnapshotPage', { snapshotId, files: rows.map(fromFileRow) });
    }
    await callHub(
      'commitSnapshot',
      { snapshotId, lastChangeId: lastChange.changeId },
      { timeoutMs: COMMIT_TIMEOUT_MS },
    );
    await outbox.markPublished(lastChange);
  }

  async function publishUpTo(lastSeq: number): Promise<void> {
    for (;;) {
      const checkCount = requestedCheckCount;
      const entries = await outbox.listUnpublished(lastSeq);
      const lastEntry = entries.at(-1);
      if (!lastEntry && checkCount === finishedCheckCount) return;
      const { state } = await callHub(
        'publishChanges',
        {
          previousChangeId: await outbox.getPublishedChangeId(),
          changes: entries.map(({ changeId, change }) => ({ changeId, ...change })),
        },
        { timeoutMs: COMMIT_TIMEOUT_MS },
      );
      if (state === 'diverged') await publishSnapshot();
      else if (lastEntry) await outbox.markPublished(lastEntry);
      finishedCheckCount = checkCount;
    }
  }

  return {
    publishChanges: () => runExclusive(() => publishUpTo(outbox.getDeliveredSeq())),
    requestHistoryCheck: () => void requestedCheckCount++,
  };
}
