import { deferRejection } from '@tuckloft/core/async/defer-rejection';
import type { Account } from '@tuckloft/core/client/account';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { runWithRetries } from '@tuckloft/core/transfers/retries';
import { getRemoteEntry, type RemotePath } from './remote-path';

/** Yields the entry at `remotePath`, then its descendants. Each page is requested one page ahead. */
export async function* iterateTree(
  account: Account,
  remotePath: RemotePath,
): AsyncGenerator<FileEntry> {
  const { space, path } = remotePath;
  const connection = account.getSpaceConnection(space.id);
  const fetchPage = (cursor?: string) =>
    connection.call('GET /spaces/:id/tree', { id: space.id, path, cursor });

  /** Only a page that is taken gets retries, so one that is not leaves no timer running. */
  function prefetchPage(cursor?: string) {
    const firstAttempt = deferRejection(fetchPage(cursor));
    const retryPage = () => runWithRetries(() => fetchPage(cursor), { clock: account.clock });
    return () => firstAttempt.catch(retryPage);
  }

  let takePage = prefetchPage();
  const rootEntry = await getRemoteEntry(account, remotePath);
  if (rootEntry) yield rootEntry;
  if (rootEntry && !rootEntry.isFolder) return;
  for (;;) {
    const { files, nextCursor } = await takePage();
    if (nextCursor) takePage = prefetchPage(nextCursor);
    yield* files;
    if (!nextCursor) return;
  }
}
